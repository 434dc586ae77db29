import { expect, test } from '../support/fixtures'

test('the timeout stops at 5 seconds, and ends a request that gets no answer', async ({
  app,
  server,
}) => {
  await app.seedEndpoint(server)
  await app.openTab('Settings')
  for (const expectedText of ['20 s', '15 s', '10 s', '5 s']) {
    await app.tap('Shorter timeout')
    await expect(app.getText(expectedText)).toBeVisible()
  }
  await expect(app.getButton('Shorter timeout')).toBeDisabled()
  await app.setDemoFault({ errorCode: 'timeout' })
  await app.openTab('Browser')
  await expect(app.getText('Endpoint did not respond')).toBeVisible()
})
