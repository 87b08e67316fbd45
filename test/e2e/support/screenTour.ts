import { expect } from '@playwright/test'
import { buildAssignment, buildClass } from '../../fakes/records'
import { createNote, createNotebook, createStudent, TRANSCRIPT } from './notebooks'

const ROSTER = 'First name,Last name,Student ID\nMaya,Okafor,1001\nAnn,Lee,1002\n,,1003\n'

export function createTourNotebook() {
  const longName = 'Year 11 Combined Science: Chemistry and Physics (higher set)'
  const content = { themes: ['fractions'], assignmentId: 'assignment-1' }
  return createNotebook({
    classes: [
      buildClass({ subject: 'Maths', year: 'Year 5' }),
      buildClass({ id: 'class-2', name: longName }),
      buildClass({ id: 'class-3', name: '4A Maths', isArchived: true }),
    ],
    students: [
      'Maya Okafor',
      'Leo Bennett',
      'Zoë Álvarez',
      'Maximiliana-Alexandrina Featherstonehaugh-Cholmondeley',
    ].map((name) => createStudent(name)),
    assignments: [buildAssignment({ dueDate: '2027-01-15' })],
    notes: [
      createNote('maya', { content }),
      createNote('maya', {
        daysAgo: 20,
        content,
        nextStepMetAt: Date.now(),
        sections: { nextSteps: 'Draw a bar model first.' },
      }),
      createNote('leo', { daysAgo: 45, content }),
      createNote('maximiliana-alexandrina', {
        daysAgo: 3,
        status: 'draft',
        sections: { growthAreas: '' },
      }),
    ],
    phrases: [
      {
        id: 'phrase-1',
        segments: ['Lovely clear working, ', '.'],
        section: 'strengths',
        useCount: 2,
        createdAt: 0,
      },
    ],
  })
}

/** Each tour starts on a fresh install and calls `visit(name, ...buttons)` to reach each screen. */
export const SCREEN_TOURS = {
  async 'first run'(app, visit) {
    await app.launch()
    for (const [name, button] of [
      ['onboarding speak', 'Next'],
      ['onboarding sections', 'Next'],
      ['onboarding permission', 'Skip'],
      ['empty dashboard', 'Create class'],
    ]) {
      await expect(app.getButton(button)).toBeVisible()
      await visit(name)
      await app.press(button)
    }
    await visit('class editor error', 'Save')
    await app.getField('Class name').fill('5B Maths')
    await visit('empty class', 'Save')
    await visit('upgrade sheet', 'Import roster')
    await visit('terms', 'Terms')
    await visit('new student', 'Close', 'Cancel', 'Add student')
    await app.press('Back', 'Back')
    await app.openTab('Notes')
    await visit('empty notes')
  },

  async notes(app, visit) {
    await app.launch(createTourNotebook(), { isPro: true })
    await app.openTab('Notes')
    await visit('search')
    await app.openTab('Dashboard')
    await visit('dashboard')
    await visit('draft', /^Maximiliana/)
    await visit('final note', 'Back', 'Maya Okafor')
    await visit('share menu', 'Share note')
    await visit('sentence sheet', 'Cancel', /sentence from Strengths/)
    await visit('phrase sheet', 'Cancel', /phrase into Strengths/)
    await visit('coverage', 'Cancel', 'Back', '5B Maths')
    await visit('student picker', 'Back', 'New feedback')
    await visit('batch setup', 'Whole class')
    await visit('empty batch step', 'Start batch')
    await app.press('Skip')
    await app.structureText(TRANSCRIPT)
    await visit('batch step')
    await visit('batch summary', 'Save & next', 'Skip', 'Skip')
  },

  async classes(app, visit) {
    await app.launch(createTourNotebook(), { isPro: true })
    await app.openTab('Classes')
    await visit('class list')
    await visit('class detail', '5B Maths')
    await visit('profile', 'Maya Okafor')
    await visit('profile preview', 'Preview')
    await visit('student editor', 'Back', 'Edit student')
    await app.press('Back', 'Back')
    await app.chooseOption('Themes')
    await visit('class themes')
    await visit('class theme', 'fractions')
    await app.press('Back')
    await app.chooseOption('Assignments')
    await visit('assignments')
    await visit('assignment detail', 'Fractions quiz')
    await visit('assignment editor', 'Edit assignment')
    await visit('class editor', 'Back', 'Back', 'Edit class')
    await visit('delete confirmation', 'Delete class')
    await visit('roster import', 'Cancel', 'Import roster')
    await app.chooseFile(ROSTER)
    await expect(app.getButton('Columns')).toBeVisible()
    await visit('roster preview')
    await visit('roster columns', 'Columns')
  },

  async 'exports and settings'(app, visit) {
    await app.launch(createTourNotebook(), { isPro: true })
    await app.openClass()
    await visit('class menu', 'Print and share')
    await visit('stickers', 'Stickers')
    await visit('choice sheet', 'Labels')
    await visit('report options', 'Cancel', 'Back', 'Print and share', 'Report drafts')
    await visit('report editor', 'Draft comments', 'Copy text')
    await visit('class publishing', 'Back', 'Print and share', 'Publish class')
    await visit('settings', 'Back', 'Back', 'Settings')
    await visit('backup', 'Back up')
    const recoveryCode = await app.readRecoveryCode()
    const backupFile = await app.downloadFile('Save backup file')
    await visit('restore', 'It is saved', 'Back', 'Restore')
    await app.chooseFile(backupFile)
    await app.getField('Recovery code').fill(recoveryCode)
    await visit('restore code')
    await app.press('Open backup')
    await expect(app.getButton('Restore this backup')).toBeVisible()
    await visit('restore preview')
  },
}
