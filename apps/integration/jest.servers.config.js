const { createNodeProjects } = require('../../jest.node.config')

module.exports = {
  testTimeout: 120_000,
  globalSetup: '<rootDir>/support/startServers.js',
  globalTeardown: '<rootDir>/support/stopServers.js',
  transform: {},
  projects: createNodeProjects('apps/integration/servers'),
}
