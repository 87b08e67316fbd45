import { describe, expect, it } from 'vitest'
import {
  buildAssignment,
  buildNote,
  buildNotebook,
  buildStudent,
} from '../../../../test/fakes/records'
import { readDocumentTexts } from '../../../../test/support/documentText'
import {
  buildAssignmentSheets,
  buildHistorySheet,
  buildNoteSheet,
  formatNoteText,
} from './feedbackSheets'

const getJanuaryTime = (day) => new Date(2027, 0, day, 12).getTime()
const buildQuizNote = (overrides = {}) =>
  buildNote({
    content: { assignmentId: 'assignment-1' },
    createdAt: getJanuaryTime(8),
    ...overrides,
  })
const buildQuizNotebook = (overrides = {}) =>
  buildNotebook({
    assignments: [buildAssignment()],
    notes: [buildQuizNote()],
    settings: { teacherName: 'Ms Rivera' },
    ...overrides,
  })

describe('buildNoteSheet', () => {
  const buildSheet = (overrides = {}, paperSize = 'a4') =>
    buildNoteSheet(buildQuizNotebook(overrides), { noteId: 'note-1', paperSize })
  const readPages = (overrides = {}) => readDocumentTexts(buildSheet(overrides), 'page')

  it('shows the details and the four labelled sections on one page', () => {
    expect(readPages()).toEqual([
      'Feedback Maya Okafor Fractions quiz Class 5B Maths Date January 8, 2027 Teacher Ms Rivera ' +
        'Strengths Reading is strong. Growth areas Needs to show working. ' +
        'Next steps Next time try a plan. Closing message Keep going, Maya. Saywell',
    ])
  })

  it('names the file after the student and the date', () => {
    expect(buildSheet().fileName).toBe('Feedback - Maya Okafor - 2027-01-08.pdf')
  })

  it('uses the requested paper size', () => {
    expect(buildSheet({}, 'letter').pageSize).toEqual({ width: 612, height: 792 })
  })

  it("uses the student's language for fixed wording and placeholders", () => {
    const [page] = readPages({
      students: [buildStudent({ language: 'de' })],
      notes: [buildQuizNote({ sections: { closing: '' } })],
    })

    expect(page).toContain('Datum 8. Januar 2027 Lehrkraft Ms Rivera Stärken Reading is strong.')
    expect(page).toContain('Schlusswort Ich freue mich auf deine nächste Arbeit.')
  })

  it('omits the teacher field if no name is set', () => {
    expect(readPages({ settings: { teacherName: ' ' } })[0]).not.toContain('Teacher')
  })

  it('excludes the transcript, unsaved edits and the private note', () => {
    const unsavedContent = buildNote({ sections: { strengths: 'PRIVATE' } }).content
    const { html } = buildSheet({
      students: [buildStudent({ privateNote: 'PRIVATE' })],
      notes: [buildNote({ content: { transcript: 'PRIVATE' }, unsavedContent })],
    })

    expect(html).not.toContain('PRIVATE')
  })

  it('repeats the name and the section label on a numbered continuation page', () => {
    const sections = { strengths: 'Reading is strong. '.repeat(120) }

    expect(readPages({ notes: [buildQuizNote({ sections })] })[1]).toMatch(
      /^Feedback · Maya Okafor Strengths Reading is strong\..* 2 \/ 2$/,
    )
  })
})

describe('buildAssignmentSheets', () => {
  const options = { assignmentId: 'assignment-1', paperSize: 'a4' }

  it('has a page for each student with a final note, in register order', () => {
    const notebook = buildQuizNotebook({
      students: ['Young', 'Baker', 'Moss', 'Diaz'].map((id) => buildStudent({ id, lastName: id })),
      notes: [
        buildQuizNote({ studentId: 'Young' }),
        buildQuizNote({ studentId: 'Baker' }),
        buildQuizNote({ studentId: 'Moss', status: 'draft' }),
        buildNote({ studentId: 'Diaz' }),
      ],
    })

    expect(readDocumentTexts(buildAssignmentSheets(notebook, options), 'page')).toEqual([
      expect.stringContaining('Maya Baker'),
      expect.stringContaining('Maya Young'),
    ])
  })

  it("uses the newest of a student's notes", () => {
    const newest = buildQuizNote({
      createdAt: getJanuaryTime(9),
      sections: { strengths: 'Resubmitted.' },
    })
    const notebook = buildQuizNotebook({ notes: [buildQuizNote(), newest] })

    expect(readDocumentTexts(buildAssignmentSheets(notebook, options), 'page')).toEqual([
      expect.stringContaining('Resubmitted.'),
    ])
  })

  it('throws if there is no final note', () => {
    expect(() => buildAssignmentSheets(buildQuizNotebook({ notes: [] }), options)).toThrow(
      RangeError,
    )
  })
})

describe('buildHistorySheet', () => {
  const options = { studentId: 'student-1', paperSize: 'a4' }

  it('lists final notes, newest first', () => {
    const notes = [
      buildQuizNote({ createdAt: getJanuaryTime(4) }),
      buildQuizNote({ createdAt: getJanuaryTime(5), status: 'draft' }),
      buildQuizNote({ createdAt: getJanuaryTime(6) }),
    ]
    const [page] = readDocumentTexts(
      buildHistorySheet(buildQuizNotebook({ notes }), options),
      'page',
    )

    expect(page.match(/January \d(?=, 2027 · Fractions quiz)/g)).toEqual(['January 6', 'January 4'])
  })

  it('throws if there is no final note', () => {
    expect(() => buildHistorySheet(buildQuizNotebook({ notes: [] }), options)).toThrow(RangeError)
  })
})

describe('formatNoteText', () => {
  it('lists the details and sections as typed, with placeholders filled', () => {
    const notes = [buildQuizNote({ sections: { strengths: '1/3 < 1/2 & "why".', nextSteps: '' } })]

    expect(formatNoteText(buildQuizNotebook({ notes }), 'note-1')).toBe(`Feedback: Maya Okafor
Assignment: Fractions quiz
Class: 5B Maths
Date: January 8, 2027
Teacher: Ms Rivera

Strengths
1/3 < 1/2 & "why".

Growth areas
Needs to show working.

Next steps
We can plan your next step together.

Closing message
Keep going, Maya.`)
  })
})
