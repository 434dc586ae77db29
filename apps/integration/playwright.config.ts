import { findChromium } from '@noria/dev/node/chromium'
import { defineConfig } from '@playwright/test'

const PORT = process.env.TEST_PORT ?? '18081'

export default defineConfig({
  testDir: 'browser',
  outputDir: '../../test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'demo', testMatch: ['anyServer/*.spec.ts', 'demo/*.spec.ts'] },
    { name: 'servers', testMatch: ['anyServer/*.spec.ts', 'realServers/*.spec.ts'] },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'node --require tsx/cjs ../../dev/server/main.ts',
    env: { PORT, CI: '1' },
    url: `http://localhost:${PORT}`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
})
