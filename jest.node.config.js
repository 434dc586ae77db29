const ESM_ONLY_PACKAGES = ['@noble', '@scure', 'get-port', 'mime', 'p-map', 'pretty-bytes', 'txml']

/** Settings for tests that run in plain Node, without React Native. */
module.exports = {
  rootDir: __dirname,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${ESM_ONLY_PACKAGES.join('|')})/)`,
  ],
}
