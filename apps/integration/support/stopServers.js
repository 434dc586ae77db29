module.exports = async function stopServers() {
  await Promise.all(globalThis.runningServers.map((server) => server.stop()))
}
