import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent } from './support/notebooks'
import { getProfileLink, publishProfile } from './support/sharing'

test.describe('after marking the last step met while writing a new one', () => {
  let maya

  test.beforeEach(async ({ app }) => {
    maya = createStudent('Maya Okafor')
    await app.startNote(createNotebook({ students: [maya], notes: [createNote('maya')] }), {
      isPro: true,
    })
    await expect(app.getText('Next time try a plan.')).toBeVisible()
    await app.getControl('checkbox', 'Mark met').click()
    await app.getField('Next steps').fill('Check each answer.')
    await app.press('Save final')
    await app.openProfile()
  })

  test('the profile leads with the current step, then the met one', async ({ app }) => {
    const expectedOrder = [
      'Current next step',
      'Check each answer.',
      'Steps met',
      'Next time try a plan.',
    ]
    await expect(app.getText(new RegExp(expectedOrder.join('|')))).toContainText(expectedOrder)
  })

  test('the viewer leads with the current step, then the met one', async ({
    app,
    openOtherDevice,
  }) => {
    await publishProfile(app)
    const viewer = await openOtherDevice(getProfileLink(maya))
    await expect(viewer.getByRole('main')).toContainText(
      /Check each answer\..*Steps met.*Next time try a plan\..*Strengths/,
    )
  })
})

test('a placeholder is not offered as a step to follow up', async ({ app }) => {
  await app.startNote(
    createNotebook({ notes: [createNote('maya', { sections: { nextSteps: '' } })] }),
  )
  await expect(app.getField('Transcript')).toBeVisible()
  await expect(app.getText('Last next step')).toHaveCount(0)
})
