import { EMPTY_NOTEBOOK } from '../../core/src/domain/notebook'
import { createShare } from '../../core/src/logic/sharing/createShare'
import { createFakeRuntime, DAY_MS, NOW } from './runtime'

export const PRO_ENTITLEMENT = {
  isPro: true,
  expiresAt: NOW + 365 * DAY_MS,
  receipt: 'receipt',
  lastChecked: NOW,
}

export const buildClass = (overrides = {}) => ({
  id: 'class-1',
  name: '5B Maths',
  subject: '',
  year: '',
  isArchived: false,
  createdAt: NOW - 100 * DAY_MS,
  ...overrides,
})

export const buildStudent = ({ id = 'student-1', ...overrides } = {}) => ({
  id,
  classId: 'class-1',
  firstName: 'Maya',
  lastName: 'Okafor',
  privateNote: '',
  share: createShare(createFakeRuntime(id)),
  createdAt: NOW - 100 * DAY_MS,
  updatedAt: NOW - 100 * DAY_MS,
  ...overrides,
})

export const buildAssignment = (overrides = {}) => ({
  id: 'assignment-1',
  classId: 'class-1',
  title: 'Fractions quiz',
  description: '',
  createdAt: NOW - 10 * DAY_MS,
  ...overrides,
})

/** `content` and `sections` are merged into the defaults. */
export const buildNote = ({ content = {}, sections = {}, ...overrides } = {}) => ({
  id: 'note-1',
  studentId: 'student-1',
  status: 'final',
  content: {
    recordings: [],
    transcript: 'Reading is strong. Needs to show working. Next time try a plan.',
    tone: 'encouraging',
    sections: {
      strengths: 'Reading is strong.',
      growthAreas: 'Needs to show working.',
      nextSteps: 'Next time try a plan.',
      closing: 'Keep going, Maya.',
      ...sections,
    },
    hasManualEdits: false,
    engine: 'template',
    themes: [],
    ...content,
  },
  createdAt: NOW,
  updatedAt: NOW,
  ...overrides,
})

/** One class with one student on the free plan, unless overridden. */
export const buildNotebook = ({ notes = [], settings = {}, ...overrides } = {}) => ({
  ...EMPTY_NOTEBOOK,
  classes: [buildClass()],
  students: [buildStudent()],
  notes: notes.toSorted((left, right) => right.createdAt - left.createdAt),
  settings: { ...EMPTY_NOTEBOOK.settings, hasCompletedOnboarding: true, ...settings },
  ...overrides,
})
