import { expect, test } from './support/fixtures'
import { createNote, createNotebook } from './support/notebooks'
import { installScriptedTranscriber } from './support/scriptedServices'

test('a new note starts in the default tone', async ({ app }) => {
  await app.launch(createNotebook())
  await app.press('Settings')
  await app.selectValue('Default tone', 'Concise')
  await app.press('Back', 'New feedback', 'Maya Okafor')
  await expect(app.getButton('Tone')).toHaveText('Concise')
})

test("exports use the teacher's name and the export language", async ({ app }) => {
  await app.launch(createNotebook({ notes: [createNote('maya')] }))
  await app.press('Settings')
  await app.getField('Your name on sheets').fill('Ms Rivera')
  await app.selectValue('Export language', 'French')
  expect(await app.copyText('Back', 'Maya Okafor', 'Share note', 'Copy text')).toMatch(
    /Ms Rivera.*Points forts/s,
  )
})

test('"Delete all data" leaves no record or recording', async ({ app, page }) => {
  await installScriptedTranscriber(page)
  await app.startNote(createNotebook({ notes: [createNote('leo')] }))
  await app.holdRecordButton()
  await app.press('Save draft', 'Settings', 'Delete all data')
  await app.confirmByTyping('delete', 'Delete all data')

  await expect(app.getHeading('Say it in 20 seconds')).toBeVisible()
  await expect.poll(() => app.countAudioFiles()).toBe(0)
  expect(JSON.stringify(await app.readStorageEntries())).not.toMatch(/Maya|Reading|5B Maths/)
})
