import { buildAssignment, buildClass } from '../fakes/records'
import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent } from './support/notebooks'

test('a new teacher goes from onboarding to a class with a student', async ({ app }) => {
  await app.launch()
  await app.press('Next', 'Next', 'Allow microphone')
  await expect(app.getHeading('Create your first class.')).toBeVisible()
  await app.press('Create class')
  await app.getField('Class name').fill('5B Maths')
  await app.press('Save', 'Add student')
  await app.getField('First name').fill('Maya')
  await app.getField('Last name').fill('Okafor')
  await app.press('Save')
  await expect(app.getButton('Maya Okafor')).toBeVisible()
})

test('the dev control loads a sample notebook', async ({ app }) => {
  await app.launch()
  await app.getText('Dev').click()
  await app.press('Load sample notebook')
  await expect(app.getButton(/\d+\/22 students have feedback/)).toHaveCount(3)
})

test('invalid names get an error beside their fields', async ({ app, page }) => {
  await app.launch(createNotebook())
  await app.openClass()
  await app.press('Add student')
  await app.getField('Last name').fill('x'.repeat(41))
  await app.press('Save')
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a first name.',
    'Use 40 characters or fewer.',
  ])
})

test('"Add another" saves and clears the form', async ({ app }) => {
  await app.launch(createNotebook())
  await app.openClass()
  await app.press('Add student')
  await app.getField('First name').fill('Ann')
  await app.getField('Last name').fill('Lee')
  await app.press('Add another')
  await expect(app.getField('First name')).toHaveValue('')
  await app.press('Back')
  await expect(app.getButton('Ann Lee')).toBeVisible()
})

test('leaving a form asks before it discards typed text', async ({ app }) => {
  await app.launch(createNotebook())
  await app.openClass()
  await app.press('Add student')
  await app.getField('First name').fill('Ann')
  await app.press('Back', 'Cancel')
  await expect(app.getField('First name')).toHaveValue('Ann')
  await app.press('Back', 'Discard changes')
  await expect(app.getHeading('5B Maths')).toBeVisible()
})

test('namesakes are told apart in the class list', async ({ app }) => {
  await app.launch(
    createNotebook({ students: ['a', 'b'].map((id) => createStudent('Sam Lee', { id })) }),
  )
  await app.openClass()
  await expect(app.getText(/^Sam Lee/)).toHaveText(['Sam Lee (1)', 'Sam Lee (2)'])
})

test('an archived class can be brought back', async ({ app }) => {
  await app.launch(createNotebook())
  await app.openClass()
  await app.press('Edit class', 'Archive class')
  await expect(app.getHeading('No active classes')).toBeVisible()
  await app.press('5B Maths', 'Bring back', 'Back')
  await expect(app.getText('1 active class')).toBeVisible()
})

test('a moved student keeps their notes', async ({ app }) => {
  const classes = [buildClass(), buildClass({ id: 'class-2', name: '6A English' })]
  await app.launch(createNotebook({ classes, notes: [createNote('maya')] }), { isPro: true })
  await app.openProfile()
  await app.press('Edit student')
  await app.selectValue('Move to another class', '6A English')
  await app.press('Back', 'Back', 'Back', '6A English', 'Maya Okafor')
  await expect(app.getButton(/Reading is strong/)).toBeVisible()
})

test('deleting a student deletes their notes', async ({ app }) => {
  await app.launch(createNotebook({ notes: [createNote('maya'), createNote('leo')] }))
  await app.openProfile()
  await app.press('Edit student', 'Delete student', 'Delete student')
  await expect(app.getHeading('5B Maths')).toBeVisible()
  expect((await app.readStoredNotebook()).notes).toMatchObject([{ studentId: 'leo' }])
})

test('deleting a class needs its name', async ({ app }) => {
  await app.launch(createNotebook())
  await app.openClass()
  await app.press('Edit class', 'Delete class')
  await expect(app.getButton('Delete class')).toBeDisabled()
  await app.confirmByTyping('5b maths', 'Delete class')
  await expect(app.getHeading('Create your first class.')).toBeVisible()
})

test('deleting an assignment keeps its notes', async ({ app }) => {
  const notes = [createNote('maya', { content: { assignmentId: 'assignment-1' } })]
  await app.launch(createNotebook({ assignments: [buildAssignment()], notes }))
  await app.openClass()
  await app.chooseOption('Assignments')
  await app.press(
    'Fractions quiz, 1/3 have feedback',
    'Edit assignment',
    'Delete assignment',
    'Delete assignment',
  )
  await expect(app.getHeading('No assignments yet')).toBeVisible()
  expect((await app.readStoredNotebook()).notes).toHaveLength(1)
})

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' })

  test('a due date stays on its calendar day', async ({ app, page }) => {
    await app.launch(createNotebook())
    await app.openClass()
    await app.chooseOption('Assignments')
    await app.press('Add assignment', 'Due date')
    await app.getField('Title').fill('Essay')
    await page.getByLabel('Due date', { exact: true }).fill('2027-03-01')
    await app.press('Save')
    await expect(app.getButton('Essay')).toContainText('Due Mar 1, 2027')
  })
})
