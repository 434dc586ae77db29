const UNTRANSPILED_PACKAGES = [
  '@noble',
  '@scure',
  'get-port',
  'mime',
  'p-map',
  'react-native-blob-util',
]

const nodeConfig = {
  rootDir: __dirname,
  testEnvironment: 'node',
  transform: {
    // Written in Flow.
    '/react-native-blob-util/.+\\.js$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
}

/** Projects that run in plain Node. Tests under `phone/` get doubles of the native libraries. */
function createNodeProjects(testDirectory, extraPatterns = []) {
  return [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: [`<rootDir>/${testDirectory}/**/*.test.ts`, ...extraPatterns],
      testPathIgnorePatterns: [`<rootDir>/${testDirectory}/phone/`],
    },
    {
      ...nodeConfig,
      displayName: 'phone',
      testMatch: [`<rootDir>/${testDirectory}/phone/*.test.ts`],
      setupFilesAfterEnv: ['<rootDir>/apps/integration/support/phone/installDoubles.ts'],
    },
  ]
}

module.exports = { createNodeProjects }
