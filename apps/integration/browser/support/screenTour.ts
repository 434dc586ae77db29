import { DEMO_LIMITED_LOGIN } from '@noria/dev/testLogins'
import { DEMO_ENDPOINT } from './fixtures'

const LONG_NAME = `${'Quarterly_report_final_revised_'.repeat(5)}.txt`

async function tourEmptyTabs(app, visit) {
  await visit('endpoints-empty', 'No endpoints yet')
  await app.openTab('Browser')
  await visit('browser-empty', 'Nothing to browse yet')
  await app.openTab('Activity')
  await visit('activity-empty', 'No activity yet')
}

async function tourEditor(app, visit) {
  await app.openTab('Endpoints')
  await app.tap('Add endpoint')
  await visit('editor-new', 'New endpoint')
  await app.getField('Endpoint URL').fill('http://demo.noria.test')
  await app.tap('Save')
  await visit('editor-errors', 'TLS required')
  await app.tap('Provider')
  await visit('sheet-provider', 'Cloudflare R2')
  await app.dismissSheet()
  await app.tap('Addressing style')
  await visit('sheet-picker', 'Confirm')
  await app.tapInSheet('Cancel')
  await app.fillEndpoint({ ...DEMO_ENDPOINT, ...DEMO_LIMITED_LOGIN })
  await app.tap('Test Connection')
  await visit('editor-limited-key', 'This key may not list buckets')
  await app.tap('Remove bucket name')
  await app.fillEndpoint(DEMO_ENDPOINT)
  await app.tap('Test Connection')
  await app.getButton('Provider').scrollIntoViewIfNeeded()
  await visit('editor', 'Found 4 buckets')
  await app.tap('Back')
  await visit('sheet-discard', 'Discard changes?')
  await app.tapInSheet('Keep editing')
  await app.tap('Save')
}

async function tourEndpoints(app, visit) {
  await app.getButton('Home server').waitFor()
  const failedTest = {
    lastTest: 'failed',
    lastTestAt: new Date(Date.now() - 86_400_000).toISOString(),
  }
  await app.seedEndpoint(
    {
      ...DEMO_ENDPOINT,
      name: 'Office archive',
      url: 'https://s3.office.test:9000',
      region: 'eu-central-1',
    },
    failedTest,
  )
  await app.seedEndpoint({
    ...DEMO_ENDPOINT,
    name: 'Website assets',
    url: 'https://storage.example.test',
    region: 'auto',
  })
  await visit('endpoints', 'Website assets')
  await app.swipeLeft(app.getButton('Office archive'))
  await visit('endpoints-swiped', 'Website assets')
  await app.tap('Delete Office archive')
  await visit('sheet-delete-endpoint', 'Delete endpoint')
  await app.tapInSheet('Cancel')
}

async function tourBuckets(app, visit) {
  await app.openTab('Browser')
  await visit('buckets', 'family-photos')
  await app.page.context().setOffline(true)
  await visit('buckets-offline', 'No connection')
  await app.page.context().setOffline(false)
  await app.tap('New bucket')
  await app.getField('Bucket name').fill('Bad_Name')
  await app.tapInSheet('Create')
  await visit('sheet-new-bucket', /^Use only lowercase/)
  await app.tapInSheet('Cancel')
  await app.chooseRowAction('family-photos', 'Delete')
  await app.tapInSheet('Delete bucket')
  await visit('sheet-delete-bucket', 'Bucket not empty')
  await app.tapInSheet('Close')
  await app.setDemoFault({ errorCode: 'credentials_rejected' })
  await app.tap('receipts')
  await visit('files-error', 'Credentials rejected')
  await app.setDemoFault(undefined)
  await app.tap('Retry')
  await visit('files-empty', 'No files here')
  await app.tap('Back')
}

async function tourFiles(app, visit) {
  await app.tap('family-photos')
  await visit('files', 'Album cover.jpg')
  await app.tap('Actions for Album cover.jpg')
  await visit('sheet-file-menu', 'Get link')
  await app.tapInSheet('Get link')
  await visit('sheet-link', 'Copy link')
  await app.dismissSheet()
  await app.chooseRowAction('Album cover.jpg', 'Change ACL')
  await visit('sheet-acl', /Current ACL: private/)
  await app.confirmChoice('public-read')
  await visit('sheet-make-public', 'Make public')
  await app.tapInSheet('Make public')
  await app.tap('Album cover.jpg')
  await visit('file-details', 'public-read')
  await app.tap('Back')
  await app.tap('More')
  await visit('sheet-directory-menu', 'Select files')
  await app.tapInSheet('Select files')
  await app.page.getByRole('checkbox', { name: 'Birthday.mov' }).click()
  await visit('files-selection', '1 selected')
  await app.tap('Stop selecting')
  await app.tap('Search')
  await app.getField('Search this folder').fill('zebra')
  await visit('files-search', 'No matches')
  await app.tap('Close search')
}

async function tourTransfers(app, visit) {
  await app.pickFiles({
    'captions.txt': 'new',
    'Tickets.pdf': Buffer.alloc(48_000),
    [LONG_NAME]: 'Revenue rose.',
  })
  await visit('sheet-upload', 'Upload 3 files')
  await app.tapInSheet('Upload')
  await visit('sheet-replace', 'Keep both')
  await app.setDemoFault({ method: 'putObject', key: 'Tickets.pdf', delayMs: 120_000 })
  await app.tapInSheet('Replace')
  await visit('files-uploading', '2 of 3 done')
  await app.tap('Cancel transfers')
  await app.setDemoFault({ method: 'putObject', errorCode: 'storage_full' })
  await app.tap('Retry transfers')
  await visit('files-upload-failed', '2 of 3 done · 1 failed')
  await app.tap('Transfers')
  await visit('transfers', 'Failed')
  await app.setDemoFault(undefined)
  await app.tap('Clear')
  await visit('transfers-empty', 'Nothing is transferring')
  await app.tap('Back')
  await app.tap(LONG_NAME)
  await visit('file-details-long-name', 'Revenue rose.')
}

async function tourActivity(app, visit) {
  const [{ id }] = await app.page.evaluate(() => window.noria.mailbox.getEndpointChoices())
  await app.runShortcut(id, 'downloadFile', { bucket: 'receipts', key: 'december.pdf' })
  await app.seedFile(id, 'phone-backups', 'health/steps.csv')
  await app.openTab('Activity')
  await visit('activity', 'Today')
  await app.tap('Download File')
  await visit('sheet-activity', 'Duration')
  await app.dismissSheet()
  await app.tap('Clear All')
  await visit('sheet-clear-activity', 'Clear all activity?')
  await app.tapInSheet('Cancel')
}

async function tourSettings(app, visit) {
  await app.openTab('Settings')
  await visit('settings', 'Request timeout')
  await app.tap('Use with Shortcuts')
  await visit('shortcuts-guide', 'Get started')
  await app.tap('Back')
  await app.tap('About')
  await visit('about', 'installId')
  await app.tap('Open-source licences')
  await visit('licences', '@gorhom/bottom-sheet')
  await app.tap('@gorhom/bottom-sheet')
  await visit('sheet-licence', /Permission is hereby granted/)
}

/** Opens every screen and sheet, and calls `inspect` with a name for each once it is at rest. */
export async function tourScreens(app, inspect) {
  async function visit(name, expectedText) {
    await app.getText(expectedText).first().waitFor()
    await app.page.getByRole('status').waitFor({ state: 'hidden' })
    // Sheets and swipes animate in JavaScript, which gives no event to wait for.
    await app.page.waitForTimeout(600)
    await inspect(name)
  }

  const tours = [
    tourEmptyTabs,
    tourEditor,
    tourEndpoints,
    tourBuckets,
    tourFiles,
    tourTransfers,
    tourActivity,
    tourSettings,
  ]
  for (const tour of tours) await tour(app, visit)
}
