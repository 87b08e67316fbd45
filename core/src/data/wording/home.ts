import { formatCount } from './formatCount'

export const onboarding = {
  tagline: 'Feedback in the time it takes to say it',
  next: 'Next',
  speakTitle: 'Say it in 20 seconds',
  speakHint:
    'Hold the button and talk about the work in front of you. Then move on to the next student.',
  structureTitle: 'Get four clear parts',
  structureHint: 'Saywell sorts your own words. You can change any of them.',
  permissionTitle: 'It stays on your phone',
  permissionHint:
    'Saywell needs the microphone and speech recognition to take your notes. Nothing you say is uploaded, and you can always type.',
  allowMicrophone: 'Allow microphone',
}

export const dashboard = {
  title: 'Dashboard',
  newFeedback: 'New feedback',
  emptyTitle: 'Create your first class.',
  emptyHint: 'Add students, then speak a note.',
  createClass: 'Create class',
  recentNotes: 'Recent notes',
  showDrafts: 'Show drafts',
  formatDraftCount: (count: number) => `${formatCount(count, 'draft')} to finish`,
}

export const coverage = {
  title: 'Coverage',
  longestWait: 'Waiting longest',
  noFeedback: 'None yet',
  noStudents: 'No students yet',
  formatClass: (coveredCount: number, studentCount: number) =>
    `${coveredCount}/${studentCount} students have feedback in the last 30 days`,
  formatAssignment: (coveredCount: number, studentCount: number) =>
    `${coveredCount}/${studentCount} have feedback`,
}

export const search = {
  title: 'Notes',
  field: 'Search notes',
  placeholder: 'Search names, text and themes',
  allClasses: 'All classes',
  allAssignments: 'All assignments',
  status: 'Status',
  anyStatus: 'Draft and final',
  noResultsTitle: 'No notes match',
  noResultsHint: 'Try other words, or clear the filters.',
  clear: 'Clear search',
  formatNoteCount: (count: number) => formatCount(count, 'note'),
}
