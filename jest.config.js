const nodeConfig = require('./jest.node.config')

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{packages,dev,apps/benchmark}/**/*.test.ts',
        '<rootDir>/apps/integration/test/**/*.test.ts',
      ],
    },
    '<rootDir>/apps/mobile',
  ],
}
