import { randomUUID } from 'node:crypto'
import { startServer } from '@noria/dev/s3-servers/startServer'
import { DEMO_LOGIN, DEMO_URL } from '@noria/dev/testLogins'
import { test as base, expect } from '@playwright/test'
import { AppPage } from './AppPage'

export const DEMO_ENDPOINT = { url: DEMO_URL, ...DEMO_LOGIN }

export const test = base.extend({
  /** MinIO in the "servers" project, and otherwise the demo endpoint. */
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, { project }) => {
      const minio = project.name === 'servers' ? await startServer('minio') : undefined
      await provide(minio?.endpoint ?? DEMO_ENDPOINT)
      await minio?.stop()
    },
    { scope: 'worker' },
  ],

  /** A fresh install. The test fails if the page logs an error. */
  app: async ({ page }, provide) => {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text())
    })
    await page.goto('/', { timeout: 170_000 })
    await page.getByRole('tablist').waitFor()
    await provide(new AppPage(page))
    expect(errors).toEqual([])
  },

  endpointId: async ({ app, server }, provide) => provide(await app.seedEndpoint(server)),

  /** A new, empty bucket. */
  bucket: async ({ app, endpointId }, provide) => {
    const bucket = `a-${randomUUID().slice(0, 8)}`
    await app.runShortcut(endpointId, 'createBucket', { bucket })
    await provide(bucket)
  },
})

export { expect }
