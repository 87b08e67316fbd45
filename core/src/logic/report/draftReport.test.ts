import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'
import { buildNote, buildNotebook, buildStudent } from '../../../../test/fakes/records'
import { DAY_MS, NOW } from '../../../../test/fakes/runtime'
import { draftReport, draftReports } from './draftReport'

const OPTIONS = { fromDate: '2026-09-01', toDate: '2027-01-31', characterLimit: 600 }

/** `entries` describe notes, newest first. */
function draftFromEntries(entries, { language = 'en', ...options } = {}) {
  const notes = entries.map(
    ({ strengths = '', growthAreas = '', nextSteps = '', themes = [], ...note }, index) =>
      buildNote({
        createdAt: NOW - index * DAY_MS,
        content: { themes },
        sections: { strengths, growthAreas, nextSteps },
        ...note,
      }),
  )
  const notebook = buildNotebook({ notes, students: [buildStudent({ language })] })
  return draftReport(notebook, { studentId: 'student-1', ...OPTIONS, ...options })
}

describe('draftReport', () => {
  const entries = [
    {
      strengths: 'Reading is fluent.',
      growthAreas: 'Rushes. Fractions take time.',
      nextSteps: 'Draw a bar model.',
      themes: ['fractions', 'pace'],
    },
    { nextSteps: 'Show your working.', nextStepMetAt: NOW, themes: ['Fractions'] },
    { nextSteps: 'Bring a ruler.' },
  ]

  it('gives strengths, met steps, recurring themes and the current step, in that order', () => {
    expect(draftFromEntries(entries)).toBe(
      'Reading is fluent. Goal achieved: “Show your working.” Recurring focus: fractions. ' +
        'Fractions take time. Current goal: Draw a bar model.',
    )
  })

  it('keeps a strength and the current step under a tight limit', () => {
    expect(draftFromEntries(entries, { characterLimit: 50 })).toBe(
      'Reading is fluent. Current goal: Draw a bar model.',
    )
  })

  it('states a reworded, lasting strength once and before a newer one', () => {
    const strengths = [
      'Graphs are neat.',
      'She explains her reasoning clearly.',
      'Maya explained her reasoning clearly to the group.',
    ]

    expect(draftFromEntries(strengths.map((text) => ({ strengths: text })))).toBe(
      'She explains her reasoning clearly. Graphs are neat.',
    )
  })

  it('treats a met step that was set again as current', () => {
    expect(
      draftFromEntries([
        { nextSteps: 'Check units.' },
        { nextSteps: 'Check your units.', nextStepMetAt: NOW },
      ]),
    ).toBe('Current goal: Check units.')
  })

  it('keeps a current step on the same topic as a strength', () => {
    expect(
      draftFromEntries([{ strengths: 'Reads aloud well.', nextSteps: 'Read aloud at home.' }]),
    ).toContain('Read aloud at home.')
  })

  it('reports nothing as outstanding from a note whose step is met', () => {
    const entry = {
      growthAreas: 'Forgets units.',
      nextSteps: 'Check units.',
      nextStepMetAt: NOW,
      themes: ['units'],
    }

    expect(draftFromEntries([entry, entry])).toBe(
      'Goal achieved: “Check units.” Recurring focus: units.',
    )
  })

  it.each([
    [
      'omits general praise beside a specific strength',
      'Well done. Graphs are neat.',
      'Graphs are neat.',
    ],
    ['keeps general praise if there is nothing else', 'Well done. Great work.', 'Well done.'],
    ['omits a sentence that refers back', 'Graphs are neat. That helped.', 'Graphs are neat.'],
    [
      'turns list items into sentences',
      'Today:\n- neat graphs\n- pH scale',
      'Neat graphs. pH scale.',
    ],
  ])('%s', (_, strengths, expected) => {
    expect(draftFromEntries([{ strengths }])).toBe(expected)
  })

  it("uses the student's language for lead-ins", () => {
    expect(
      draftFromEntries([{ strengths: '书写工整', nextSteps: '先通分再计算。' }], {
        language: 'zh',
      }),
    ).toBe('书写工整。当前目标：先通分再计算。')
  })

  it('includes the whole first and last local day', () => {
    const startTime = new Date(2026, 8, 1).getTime()
    const endTime = new Date(2027, 1, 1).getTime()

    expect(
      draftFromEntries([
        { strengths: 'After.', createdAt: endTime },
        { strengths: 'Last.', createdAt: endTime - 1 },
        { strengths: 'First.', createdAt: startTime },
        { strengths: 'Before.', createdAt: startTime - 1 },
      ]),
    ).toBe('Last. First.')
  })

  it('ignores drafts', () => {
    expect(draftFromEntries([{ strengths: 'Graphs are neat.', status: 'draft' }])).toBe('')
  })
})

describe('draftReport, for any notes and limit', () => {
  const SENTENCES = [
    'Graphs are neat.',
    'Scored 9.5 in the quiz!',
    'Check units.',
    'Draw a bar model before you calculate.',
    '书写工整。',
    'عمل ممتاز.',
  ]
  const sectionArbitrary = fc
    .shuffledSubarray(SENTENCES, { maxLength: 3 })
    .map((sentences) => sentences.join(' '))
  const entryArbitrary = fc.record({
    strengths: sectionArbitrary,
    growthAreas: sectionArbitrary,
    nextSteps: sectionArbitrary,
    themes: fc.subarray(['units', 'graphs']),
    nextStepMetAt: fc.constantFrom(undefined, NOW),
  })
  const assertForAnyDraft = (checkDraft) =>
    fc.assert(
      fc.property(fc.array(entryArbitrary), fc.nat(250), (entries, characterLimit) => {
        checkDraft(draftFromEntries(entries, { characterLimit }), characterLimit)
      }),
    )

  it('stays within the limit', () => {
    assertForAnyDraft((draft, limit) => expect(draft.length).toBeLessThanOrEqual(limit))
  })

  it('holds only lead-ins and whole sentences, each at most once', () => {
    assertForAnyDraft((draft) => {
      const remainder = SENTENCES.reduce((text, sentence) => text.replace(sentence, ''), draft)
      expect(remainder).toMatch(
        /^ *(Goals? achieved:[ “”]+)?(Recurring focus: [a-z, ]+\. *)?(Current goal: *)?$/,
      )
    })
  })
})

describe('draftReports', () => {
  const students = Array.from({ length: 10 }, (_, index) => buildStudent({ id: `id${index}` }))
  const notes = students.map(({ id }) =>
    buildNote({ studentId: id, sections: { strengths: `About ${id}.`, nextSteps: '' } }),
  )
  const options = { ...OPTIONS, studentIds: students.map(({ id }) => id) }

  it("drafts each student's own comment", async () => {
    const comments = await draftReports(buildNotebook({ students, notes }), options, {
      onProgress: vi.fn(),
      yieldToUi: vi.fn(),
    })

    expect(comments).toEqual(students.map(({ id }) => ({ studentId: id, text: `About ${id}.` })))
  })

  it('yields to the UI between progress reports', async () => {
    const events = []
    await draftReports(buildNotebook({ students, notes }), options, {
      onProgress: (fraction) => events.push(fraction),
      yieldToUi: async () => events.push('yield'),
    })

    expect(events).toEqual(['yield', 0.5, 'yield', 1])
  })
})
