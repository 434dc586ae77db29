const { createNodeProjects } = require('./jest.node.config')

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...createNodeProjects('apps/integration/test', ['<rootDir>/packages/**/*.test.ts']),
    '<rootDir>/apps/mobile',
  ],
}
