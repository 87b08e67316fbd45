import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import { escapeRegExp } from 'es-toolkit'
import { encodeLocalReceipt } from '../../../dev/src/cloud/localReceipt'
import { DAY_MS } from '../../fakes/runtime'
import { fromStorageEntries, toStorageEntries } from '../../support/storedNotebook'

/** Matches a whole accessible name, or its first comma-separated part. */
const toNamePattern = (name) =>
  name instanceof RegExp ? name : new RegExp(`^${escapeRegExp(name)}(,|$)`)

/** Drives the app as a teacher does: by the roles and labels of its controls. */
export class AppDriver {
  /** The answer to the sign-in prompt. Set it to undefined to cancel sign-in. */
  accountEmail = `${randomUUID()}@example.com`
  pageErrors = []

  constructor(page) {
    this.page = page
    page.on('dialog', (dialog) =>
      this.accountEmail ? dialog.accept(this.accountEmail) : dialog.dismiss(),
    )
    page.on('pageerror', (error) => this.pageErrors.push(error.message))
  }

  /** Starts the app with `notebook` in storage, or as a fresh install without one. */
  async launch(notebook, { isPro = false, extraEntries = [] } = {}) {
    const entries = [...(notebook ? await toStorageEntries(notebook) : []), ...extraEntries]
    if (isPro) entries.push(['local-billing/device-receipt', createReceipt()])
    await this.page.goto('/metadata.json')
    await this.page.evaluate(
      (pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)),
      entries,
    )
    await this.page.goto('/')
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name: toNamePattern(name) })
  }

  getButton(name) {
    return this.getControl('button', name)
  }

  getField(label) {
    return this.getControl('textbox', label)
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true })
  }

  getSheet(title) {
    return this.getControl('dialog', title)
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getSnackbar() {
    return this.page.getByRole('status')
  }

  /** Presses the named buttons in order. */
  async press(...names) {
    for (const name of names) await this.getButton(name).first().click()
  }

  async openTab(name) {
    await this.getControl('tab', name).click()
  }

  async chooseOption(name) {
    await this.getControl('radio', name).click()
  }

  async selectValue(selectorName, optionName) {
    await this.press(selectorName)
    await this.chooseOption(optionName)
  }

  async openClass(name = '5B Maths') {
    await this.openTab('Classes')
    await this.press(name)
  }

  async openProfile(name = 'Maya Okafor') {
    await this.openClass()
    await this.press(name)
  }

  /** Launches the app and opens a new note for Maya Okafor. */
  async startNote(notebook, options) {
    await this.launch(notebook, options)
    await this.press('New feedback', 'Maya Okafor')
  }

  async startBatch() {
    await this.press('New feedback', 'Whole class', 'Start batch')
  }

  async structureText(transcript) {
    await this.getField('Transcript').fill(transcript)
    await this.press('Structure')
  }

  /** Holds the record button until the timer reaches `seconds`. */
  async holdRecordButton(seconds = 1) {
    await this.getButton('Record').hover()
    await this.page.mouse.down()
    const readSeconds = async () =>
      Number((await this.page.getByRole('timer').innerText()).split(':')[1])
    await expect
      .poll(readSeconds, { timeout: 60_000, intervals: [100] })
      .toBeGreaterThanOrEqual(seconds)
    await this.page.mouse.up()
  }

  async confirmByTyping(text, buttonName) {
    await this.getField(/to confirm/).fill(text)
    await this.press(buttonName)
  }

  async chooseFile(content) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press('Choose file'),
    ])
    await chooser.setFiles({
      name: 'file',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })
  }

  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.press(buttonName),
    ])
    return readFile(await download.path())
  }

  /** Presses the named buttons and returns the text that they copied. */
  async copyText(...buttonNames) {
    await this.press(...buttonNames)
    await expect(this.getSnackbar()).toHaveText('Copied')
    return this.page.evaluate(() => navigator.clipboard.readText())
  }

  readRecoveryCode() {
    return this.getText(/^(\w{4}-){5}\w{4}$/).innerText()
  }

  readStorageEntries() {
    return this.page.evaluate(() => Object.entries(localStorage))
  }

  async readStoredNotebook() {
    return fromStorageEntries(await this.readStorageEntries())
  }

  countAudioFiles() {
    return this.page.evaluate(async () => {
      const awaitRequest = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
      const database = await awaitRequest(indexedDB.open('saywell-audio'))
      const count = await awaitRequest(
        database.transaction('recordings').objectStore('recordings').count(),
      )
      database.close()
      return count
    })
  }
}

export function createReceipt(expiresAt = Date.now() + 365 * DAY_MS) {
  return encodeLocalReceipt({ purchaseId: randomUUID(), expiresAt })
}
