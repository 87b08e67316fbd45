import { buildAssignment } from '../fakes/records'
import { decodePdfQrCodes, readPageTexts, readTextBoxes, renderPdf } from '../support/pdf'
import { test as base, expect } from './support/fixtures'
import {
  createNote,
  createNotebook,
  createNumberedStudents,
  createStudent,
} from './support/notebooks'
import { getProfileLink } from './support/sharing'

const ASSIGNMENT_CONTENT = { assignmentId: 'assignment-1' }

/** Label geometry in millimetres, stated independently of the app's own table. */
const LABEL_GEOMETRY = {
  5160: {
    width: 66.68,
    height: 25.4,
    pitch: 69.85,
    left: 4.78,
    top: 12.7,
    rowCount: 10,
    columnCount: 3,
  },
  5163: {
    width: 101.6,
    height: 50.8,
    pitch: 106.36,
    left: 3.96,
    top: 12.7,
    rowCount: 5,
    columnCount: 2,
  },
  L7160: {
    width: 63.5,
    height: 38.1,
    pitch: 66.04,
    left: 7.2,
    top: 15.15,
    rowCount: 7,
    columnCount: 3,
  },
  L7163: {
    width: 99.06,
    height: 38.1,
    pitch: 101.6,
    left: 4.67,
    top: 15.15,
    rowCount: 7,
    columnCount: 2,
  },
}

const test = base.extend({
  imitateIos: [false, { option: true }],

  /** Presses the named buttons and renders the document that the app hands to the printer. */
  async exportPdf({ app, page, browser, imitateIos }, use) {
    const documents = []
    await page.exposeFunction('capturePdf', (document) => void documents.push(document))
    await page.addInitScript(
      () =>
        (window.serviceOverrides = {
          exporter: { sharePdf: (document) => window.capturePdf(document) },
        }),
    )
    await use(async (...buttonNames) => {
      await app.press(...buttonNames)
      await expect.poll(() => documents.length).toBe(1)
      return renderPdf(browser, documents.pop(), { imitateIos })
    })
  },
})

async function openClassMenu(app, students, notes = []) {
  await app.launch(createNotebook({ students, notes, assignments: [buildAssignment()] }), {
    isPro: true,
  })
  await app.openClass()
  await app.press('Print and share')
}

test('acceptance 11: a final note exports as a PDF with its name, date and four sections', async ({
  app,
  exportPdf,
}) => {
  await app.launch(
    createNotebook({
      notes: [createNote('maya', { createdAt: new Date(2027, 0, 5, 12).getTime() })],
    }),
  )
  const pages = await readPageTexts(await exportPdf('Maya Okafor', 'Share note', 'Export PDF'))
  expect(pages).toHaveLength(1)
  expect(pages[0]).toMatch(/Maya Okafor.*January 5, 2027/)
  expect(pages[0]).toMatch(
    /Strengths Reading is strong.*Growth areas Needs.*Next steps Next time.*Closing message Keep going/i,
  )
})

test('the dev entry shows the document under its file name', async ({ app, page }) => {
  await app.launch(createNotebook({ notes: [createNote('maya')] }))
  await app.press('Maya Okafor', 'Share note', 'Export PDF')
  await expect(app.getSheet(/Maya Okafor.*\.pdf$/)).toBeVisible()
  await expect(page.frameLocator('iframe').getByText('Reading is strong.')).toBeVisible()
})

test("a family's language sets the headings, and text comes out as typed", async ({
  app,
  exportPdf,
}) => {
  const students = [createStudent('Maya <b>"O\'Neil"</b> & Петрова', { language: 'es' })]
  await app.launch(createNotebook({ students, notes: [createNote('maya')] }))
  const [text] = await readPageTexts(await exportPdf(/^Maya/, 'Share note', 'Export PDF'))
  expect(text).toMatch(/Maya <b>"O'Neil"<\/b> & Петрова/)
  expect(text).toMatch(/Puntos fuertes Reading is strong/i)
})

test("a student's long history flows across pages without losing a sentence", async ({
  app,
  exportPdf,
}) => {
  const sentences = Array.from({ length: 400 }, (_, index) => `Remark${index} is about reading.`)
  await app.launch(
    createNotebook({
      notes: [createNote('maya', { sections: { strengths: sentences.join(' ') } })],
    }),
  )
  await app.openProfile()
  const pages = await readPageTexts(await exportPdf('Print and share', 'Export all feedback'))
  expect(pages.length).toBeGreaterThan(1)
  expect(pages.join(' ').match(/Remark\d+/g)).toHaveLength(400)
})

test('an assignment exports a page for each student with a final note', async ({
  app,
  exportPdf,
}) => {
  const notes = ['maya', 'leo'].map((id) => createNote(id, { content: ASSIGNMENT_CONTENT }))
  await app.launch(createNotebook({ assignments: [buildAssignment()], notes }))
  await app.openClass()
  await app.chooseOption('Assignments')
  const pages = await readPageTexts(await exportPdf('Fractions quiz', 'Feedback sheets'))
  expect(pages).toEqual([
    expect.stringContaining('Leo Bennett'),
    expect.stringContaining('Maya Okafor'),
  ])
})

test('a sticker has the strength and next step, and by default no QR code', async ({
  app,
  exportPdf,
}) => {
  await openClassMenu(
    app,
    [createStudent('Maya Okafor')],
    [createNote('maya', { content: ASSIGNMENT_CONTENT })],
  )
  const pdf = await exportPdf('Stickers', 'Export PDF')
  expect((await readPageTexts(pdf))[0]).toMatch(
    /Maya Okafor.*Fractions quiz.*Reading is strong.*Next time try a plan/,
  )
  expect(await decodePdfQrCodes(pdf)).toEqual([[]])
})

for (const [stockName, stock] of Object.entries(LABEL_GEOMETRY)) {
  test(`Avery ${stockName} puts 30 names and codes on their labels, from the fourth`, async ({
    app,
    exportPdf,
  }) => {
    const students = createNumberedStudents(30)
    await openClassMenu(app, students)
    await app.press('Stickers')
    await app.selectValue('Labels', `Avery ${stockName}`)
    await app.chooseOption('Label 4')
    await app.getControl('switch', 'Add QR codes').click()
    await app.selectValue('Export PDF', 'Print without publishing')
    const pdf = await exportPdf()

    const pages = await readTextBoxes(pdf)
    const labelsPerPage = stock.rowCount * stock.columnCount
    expect(pages).toHaveLength(Math.ceil(33 / labelsPerPage))
    for (const [index, { firstName, lastName }] of students.entries()) {
      const labelIndex = (index + 3) % labelsPerPage
      const left = stock.left + (labelIndex % stock.columnCount) * stock.pitch
      const top = stock.top + Math.floor(labelIndex / stock.columnCount) * stock.height
      const box = pages[Math.floor((index + 3) / labelsPerPage)].find(
        ({ text }) => text === `${firstName} ${lastName}`,
      )
      const insets = [
        box.left - left,
        box.top - top,
        left + stock.width - box.right,
        top + stock.height - box.bottom,
      ]
      expect(Math.min(...insets)).toBeGreaterThan(0)
    }
    expect((await decodePdfQrCodes(pdf)).flat()).toEqual(students.map(getProfileLink))
  })
}

test("the QR roster of a class of 30 pairs each name with that student's link", async ({
  app,
  exportPdf,
}) => {
  const students = createNumberedStudents(30)
  await openClassMenu(app, students)
  await app.selectValue('Class QR roster', 'Print without publishing')
  const pdf = await exportPdf()
  expect((await readPageTexts(pdf)).join(' ').match(/Last\d+/g)).toEqual(
    students.map(({ lastName }) => lastName),
  )
  expect((await decodePdfQrCodes(pdf)).flat()).toEqual(students.map(getProfileLink))
})

test('the QR roster offers to publish unpublished profiles', async ({
  app,
  exportPdf,
  openOtherDevice,
}) => {
  await openClassMenu(app, [createStudent('Maya Okafor')])
  await app.selectValue('Class QR roster', 'Publish, then print')
  const [[link]] = await decodePdfQrCodes(await exportPdf())
  const viewer = await openOtherDevice(link)
  await expect(viewer.getByRole('heading', { name: 'Maya Okafor' })).toBeVisible()
})

test.describe('at the print scale of iOS', () => {
  test.use({ imitateIos: true })

  test('a full sheet of stickers stays on one page', async ({ app, exportPdf }) => {
    await openClassMenu(app, createNumberedStudents(10))
    const pages = await readPageTexts(await exportPdf('Stickers', 'Export PDF'))
    expect(pages).toEqual([expect.stringContaining('First10 Last10')])
  })
})
