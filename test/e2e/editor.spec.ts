import { selectClosing } from '../../core/src/logic/structuring/selectClosing'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, TRANSCRIPT } from './support/notebooks'
import { installScriptedRefiner } from './support/scriptedServices'

test.describe('a new note', () => {
  test.beforeEach(({ app }) => app.startNote(createNotebook()))

  test('acceptance 3: without device AI the template fills three sections', async ({ app }) => {
    await app.structureText(TRANSCRIPT)
    await expect(app.getField('Strengths')).toHaveValue('Reading is strong.')
    await expect(app.getField('Growth areas')).toHaveValue('Needs to show working.')
    await expect(app.getField('Next steps')).toHaveValue('Next time try a plan.')
    await expect(app.getText('Template')).toBeVisible()
  })

  test('acceptance 4: the formal tone changes the closing message', async ({ app }) => {
    await app.structureText(TRANSCRIPT)
    await app.press('Save draft', 'Maya Okafor')
    const [{ id, content }] = (await app.readStoredNotebook()).notes
    const formalClosing = selectClosing({ tone: 'formal', firstName: 'Maya', seed: id })
    expect(content.sections.closing).not.toBe(formalClosing)

    await app.selectValue('Tone', 'Formal')
    await app.press('Structure')
    await expect(app.getField('Closing message')).toHaveValue(formalClosing)
  })

  test('text added to the transcript joins the sections without undoing edits', async ({ app }) => {
    await app.structureText('Reading is strong.')
    await expect(app.getText('Template')).toBeVisible()
    await app.getField('Strengths').fill('Reading aloud is a delight.')
    await app.getField('Transcript').fill('Reading is strong. Next time try a plan.')
    await app.getField('Transcript').blur()
    await expect(app.getField('Next steps')).toHaveValue('Next time try a plan.')
    await expect(app.getField('Strengths')).toHaveValue('Reading aloud is a delight.')
  })

  test('structuring over manual edits can be undone', async ({ app }) => {
    await app.getField('Strengths').fill('My own words.')
    await app.structureText('Next time try a plan.')
    await expect(app.getField('Strengths')).toHaveValue('')
    await app.press('Undo')
    await expect(app.getField('Strengths')).toHaveValue('My own words.')
  })

  test('a sentence moves to another section in two taps', async ({ app }) => {
    await app.structureText(TRANSCRIPT)
    await app.press(/sentence from Growth areas/, 'Move to Next steps')
    await expect(app.getField('Growth areas')).toHaveValue('')
    await expect(app.getField('Next steps')).toHaveValue(
      'Next time try a plan. Needs to show working.',
    )
  })

  test('an empty section shows the placeholder that a family would read', async ({ app }) => {
    await app.structureText('Reading is strong.')
    await expect(app.getText('Placeholder')).toHaveCount(2)
    const placeholder = await app.getField('Next steps').getAttribute('placeholder')
    expect(await app.copyText('Share note', 'Copy text')).toContain(placeholder)
  })

  test('a note without feedback cannot be final', async ({ app }) => {
    await app.getField('Closing message').fill('Well done.')
    await app.press('Save final')
    await expect(app.getSnackbar()).toHaveText(
      'Add a strength, a growth area or a next step first.',
    )
  })

  test('Back keeps the note as a draft', async ({ app }) => {
    await app.getField('Strengths').fill('Half a thought')
    await app.press('Back')
    await expect(app.getButton('Maya Okafor')).toContainText(/Draft.*Half a thought/)
  })

  test('a reload keeps the note as a draft', async ({ app, page }) => {
    await app.getField('Transcript').fill('Half a thought')
    await page.reload()
    await expect(app.getButton('Maya Okafor')).toContainText(/Draft.*Half a thought/)
  })

  test('leaving without writing anything keeps no draft', async ({ app }) => {
    await app.selectValue('Tone', 'Formal')
    await app.press('Back')
    await expect(app.getHeading('No notes yet')).toBeVisible()
  })
})

test.describe('with device AI', () => {
  const refinedSections = {
    strengths: 'A fluent reader.',
    growthAreas: '',
    nextSteps: '',
    closing: 'Well done.',
  }
  let refiner

  test.beforeEach(async ({ app, page }) => {
    refiner = await installScriptedRefiner(page)
    await app.startNote(createNotebook())
    await app.structureText(TRANSCRIPT)
  })

  test('its sections are shown under the Device AI badge', async ({ app }) => {
    await refiner.finish(refinedSections)
    await expect(app.getField('Strengths')).toHaveValue('A fluent reader.')
    await expect(app.getText('Device AI')).toBeVisible()
  })

  test('malformed output falls back to the template', async ({ app }) => {
    await refiner.finish({ strengths: 42 })
    await expect(app.getText('Template')).toBeVisible()
  })

  test('a late result does not replace newer work', async ({ app }) => {
    await app.getField('Strengths').fill('My own words.')
    await refiner.finish(refinedSections)
    await expect(app.getField('Strengths')).toHaveValue('My own words. Reading is strong.')
  })
})

test.describe('a final note', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch(createNotebook({ notes: [createNote('maya')] }))
    await app.press('Maya Okafor')
  })

  test('unsaved edits survive a reload, apart from the saved note', async ({ app, page }) => {
    await app.getField('Strengths').fill('Edited.')
    await page.reload()
    await expect(app.getButton('Maya Okafor')).toContainText(/Unsaved edits.*Reading is strong/)
    await app.press('Maya Okafor')
    await expect(app.getField('Strengths')).toHaveValue('Edited.')
  })

  test('discarding returns to the saved text', async ({ app }) => {
    await app.getField('Strengths').fill('Edited.')
    await app.press('Discard', 'Discard changes', 'Maya Okafor')
    await expect(app.getField('Strengths')).toHaveValue('Reading is strong.')
  })

  test('moving it readdresses the closing to the new student', async ({ app }) => {
    await app.press('More actions')
    await app.selectValue('Move to another student', 'Leo Bennett')
    await app.press('Leo Bennett')
    await expect(app.getField('Closing message')).toHaveValue('Keep going, Leo.')
  })

  test('it can be deleted', async ({ app }) => {
    await app.press('More actions', 'Delete note', 'Delete note')
    await expect(app.getHeading('No notes yet')).toBeVisible()
  })
})
