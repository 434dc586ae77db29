import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'

/** Drives the app through its screens, and the dev page's stand-ins through `window.noria`. */
export class AppPage {
  constructor(page) {
    this.page = page
    /** The topmost open sheet. */
    this.sheet = page.getByRole('dialog')
  }

  /** `name` may leave out what follows the first comma of the accessible name. */
  getButton(name, scope = this.page) {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
    return scope.getByRole('button', { name: new RegExp(`^${escapedName}(,|$)`) })
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true })
  }

  /** Ignores the screens of other tabs, which stay mounted but hidden. */
  getText(text) {
    const exposed = this.page.locator('main :not([aria-hidden="true"] *)')
    return this.page.getByText(text, { exact: true }).and(exposed).filter({ visible: true })
  }

  tap(name) {
    return this.getButton(name).click()
  }

  tapInSheet(name) {
    return this.getButton(name, this.sheet).click()
  }

  dismissSheet() {
    return this.getButton('Dismiss', this.sheet).click({ position: { x: 20, y: 20 } })
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click()
  }

  async confirmChoice(value) {
    await this.sheet.getByRole('combobox').selectOption(value)
    await this.tapInSheet('Confirm')
  }

  async fillEndpoint({ name = 'Home server', url, region = 'us-east-1', accessKeyId, secretKey }) {
    await this.getField('Name').fill(name)
    await this.getField('Endpoint URL').fill(url)
    await this.getField('Region').fill(region)
    await this.getField('Access key ID').fill(accessKeyId)
    await this.getField('Secret key').fill(secretKey)
  }

  /** Saves an endpoint without the Editor, and returns its id. */
  seedEndpoint(form, testStatus) {
    return this.page.evaluate(
      async (args) => (await window.noria.service.endpoints.saveEndpoint(args.form, args)).id,
      { form: { name: 'Home server', ...form }, testStatus },
    )
  }

  async openBucket(bucket) {
    await this.openTab('Browser')
    await this.tap(bucket)
  }

  async chooseRowAction(rowName, action) {
    await this.tap(`Actions for ${rowName}`)
    await this.tapInSheet(action)
  }

  async deleteRow(rowName, confirmLabel) {
    await this.chooseRowAction(rowName, 'Delete')
    await this.tapInSheet(confirmLabel)
  }

  async chooseProvider(name) {
    await this.tap('Provider')
    await this.sheet.getByRole('radio', { name }).click()
  }

  /** Leaves the upload sheet open. `files` maps names to contents. */
  async pickFiles(files, source = 'Files') {
    await this.tap('Upload')
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapInSheet(source),
    ])
    await chooser.setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: '',
        buffer: Buffer.from(content),
      })),
    )
  }

  async uploadFiles(files) {
    await this.pickFiles(files)
    await this.tapInSheet('Upload')
  }

  /** The dev page's share sheet is a browser download. */
  async downloadFile(name) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.chooseRowAction(name, 'Download'),
    ])
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
  }

  async swipeLeft(locator) {
    await locator.hover()
    const { x, y, width } = await locator.boundingBox()
    await this.page.mouse.move(x + width - 40, y + 8)
    await this.page.mouse.down()
    await this.page.mouse.move(x + width - 200, y + 8, { steps: 10 })
    await this.page.mouse.up()
  }

  /** Sends a request to the shortcut host. `params.file` is `{name, text}`. */
  runShortcut(endpointId, action, params = {}) {
    return this.page.evaluate(
      (request) => {
        const { mailbox, fileSystem } = window.noria
        const { file } = request.params
        const fileParams = file && {
          file: fileSystem.importFile(new File([file.text], file.name)).path,
          fileName: file.name,
        }
        return mailbox.submitRequest({ ...request, params: { ...request.params, ...fileParams } })
          .reply
      },
      { endpointId, action, params },
    )
  }

  async seedFile(endpointId, bucket, key, text = 'content') {
    const reply = await this.runShortcut(endpointId, 'uploadFile', {
      bucket,
      key,
      file: { name: key, text },
    })
    expect(reply).toEqual({ ok: true, value: key })
  }

  setDemoFault(fault) {
    return this.page.evaluate((value) => window.noria.demoServer.setFault(value), fault)
  }

  async listActivity(action) {
    const entries = await this.page.evaluate(() => window.noria.service.activity.listEntries())
    return entries.filter((entry) => entry.action === action)
  }

  readClipboard() {
    return this.page.evaluate(() => navigator.clipboard.readText())
  }
}
