import { expect, test } from './support/fixtures'
import { createNote, createNotebook, createStudent } from './support/notebooks'

const HEADER = 'First name,Last name,Student ID'
const maya = createStudent('Maya Okafor', { externalId: '007' })

async function importAndListNames(app) {
  await app.press(/^Import \d/)
  await expect(app.getSnackbar()).toContainText('added')
  return (await app.readStoredNotebook()).students.map(({ firstName }) => firstName)
}

test.beforeEach(async ({ app }) => {
  await app.launch(createNotebook({ students: [maya], notes: [createNote('maya')] }), {
    isPro: true,
  })
  await app.openClass()
  await app.press('Edit class', 'Import roster')
})

test('acceptance 12: five valid rows are added and the nameless row is listed', async ({ app }) => {
  await app.chooseFile(`${HEADER}\nAnn,Lee,1\nBen,Cho,2\n,,3\nCara,Diaz,4\nDev,Rao,5\nEli,Fox,6\n`)
  await expect(app.getText(/^Line \d/)).toHaveText(['Line 4: no name'])
  expect(await importAndListNames(app)).toEqual(['Maya', 'Ann', 'Ben', 'Cara', 'Dev', 'Eli'])
})

test('a known id updates that student and keeps their QR code', async ({ app }) => {
  await app.chooseFile(`${HEADER}\nMaia,Okafor,007\n`)
  await expect(app.getControl('checkbox', 'Maia Okafor')).toContainText(/Was Maya Okafor.*Updated/)
  await importAndListNames(app)
  expect((await app.readStoredNotebook()).students).toMatchObject([
    { id: 'maya', firstName: 'Maia', share: maya.share },
  ])
})

test('an unticked row is not imported', async ({ app }) => {
  await app.chooseFile(`${HEADER}\nAnn,Lee,1\nBen,Cho,2\n`)
  await app.getControl('checkbox', 'Ann Lee').click()
  expect(await importAndListNames(app)).toEqual(['Maya', 'Ben'])
})

test('a whole-school file is narrowed by its class column', async ({ app }) => {
  await app.chooseFile(`${HEADER},Class\nAnn,Lee,1,5B\nBen,Cho,2,6A\n`)
  await app.selectValue('Rows', 'Class')
  await app.chooseOption('5B')
  expect(await importAndListNames(app)).toEqual(['Maya', 'Ann'])
})

test('a file without a header asks for the columns', async ({ app, page }) => {
  await app.chooseFile('Lee,Ann\nCho,Ben\n')
  await expect(page.getByRole('alert')).toContainText('Choose the columns')
  await app.selectValue('First name', 'Column 2')
  await app.selectValue('Last name', 'Column 1')
  expect(await importAndListNames(app)).toEqual(['Maya', 'Ann', 'Ben'])
})

for (const [kind, content, message] of [
  ['a legacy encoding', Buffer.from(`${HEADER}\nZoë,Lee,1\n`, 'latin1'), 'CSV UTF-8'],
  ['an empty file', '', 'This file is empty.'],
  ['a file over 5 MB', Buffer.alloc(6_000_000, 'a'), 'over 5 MB'],
]) {
  test(`${kind} is refused with its cause`, async ({ app, page }) => {
    await app.chooseFile(content)
    await expect(page.getByRole('alert')).toContainText(message)
  })
}
