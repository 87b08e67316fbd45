import { formatCount } from './formatCount'

export const printing = {
  shareNote: 'Share note',
  menuTitle: 'Print and share',
  copyText: 'Copy text',
  shareText: 'Share text',
  exportPdf: 'Export PDF',
  savedVersionNotice: 'These use the saved note, without your unsaved edits.',
  history: 'Export all feedback',
  historyHint: 'A PDF of every final note',
  sheets: 'Feedback sheets',
  sheetsHint: 'A page for each student',
  noStudents: 'Add a student first.',
  noFinalNotes: 'There are no final notes to export yet.',
  stickers: 'Stickers',
  stickersHint: 'A label for each book',
  labelStock: 'Labels',
  firstLabel: 'First free label',
  firstLabelHint: 'Print at 100% scale, not “fit to page”.',
  includeQrCodes: 'Add QR codes',
  includeQrCodesHint: "Anyone who handles a book could open that student's profile.",
  qrRoster: 'Class QR roster',
  qrRosterHint: 'Cards to cut out and send home',
  unpublishedTitle: 'Publish first?',
  publishAndPrint: 'Publish, then print',
  printAnyway: 'Print without publishing',
  preparing: 'Preparing the PDF',
  formatLabel: (ordinal: number) => `Label ${ordinal}`,
  formatLabelStock: (name: string) => `Avery ${name}`,
  formatLabelStockHint: (labelCount: number, paperSize: string) =>
    `${labelCount} labels on ${paperSize}`,
  formatRevoked: (count: number) =>
    `${formatCount(count, 'revoked profile stays', 'revoked profiles stay')} unpublished.`,
  formatUnpublished: (count: number) =>
    `${formatCount(count, 'code leads', 'codes lead')} nowhere until the profile is published.`,
}

export const reports = {
  title: 'Report drafts',
  singleTitle: 'Report draft',
  hint: 'From your own sentences',
  explanation:
    'A comment is drafted from your final notes: lasting strengths, steps met, recurring themes and the current next step.',
  fromDate: 'From',
  toDate: 'To',
  characterLimit: 'Character limit',
  limitInvalid: 'Enter a whole number from 1 to 99999.',
  rangeInvalid: 'The first date must not be after the last.',
  create: 'Draft comments',
  drafting: 'Drafting comments',
  changeOptions: 'Change dates or limit',
  redraft: 'Redraft',
  empty: 'No final notes fit these dates and this limit. You can write the comment here.',
  formatEdited: (date: string) => `Your edit of ${date}`,
  formatComment: (name: string) => `Report comment for ${name}`,
  formatCopy: (name: string) => `Copy the comment for ${name}`,
  formatLength: (length: number, limit: number) =>
    length > limit
      ? `${length - limit} over the limit of ${limit}`
      : `${length} of ${limit} characters`,
}
