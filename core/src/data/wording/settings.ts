import type { PlanLimit } from '../../domain/errors'
import { FREE_PLAN_LIMITS } from '../../domain/limits'

export const settings = {
  title: 'Settings',
  feedback: 'Feedback',
  teacherName: 'Your name on sheets',
  defaultTone: 'Default tone',
  exportLanguage: 'Export language',
  exportLanguageHint:
    'The export language sets headings and dates. Your own words are not translated.',
  paperSize: 'Paper size',
  paperSizes: { a4: 'A4', letter: 'Letter' },
  data: 'Your data',
  deleteAll: 'Delete all data',
  deleteAllWarning:
    "This deletes every class, note, recording and export on this phone. Anything shared from it is taken down, so printed QR codes stop working. It can't be undone.",
  deleteAllKeyword: 'delete',
}

export const plan = {
  title: 'Plan',
  free: 'Free plan',
  freeHint: `One class of up to ${FREE_PLAN_LIMITS.studentCount} students`,
  pro: 'Saywell Pro',
  badge: 'Pro',
  upgrade: 'See Pro',
  generalReason: 'For every class you teach, and their families.',
  reasons: {
    classCount: 'The free plan holds one active class.',
    studentCount: `The free plan holds up to ${FREE_PLAN_LIMITS.studentCount} students.`,
    readOnlyClass: 'This class is read-only, because the free plan has one active class.',
    rosterImport: 'Roster import is part of Pro.',
    qrExport: 'Printing QR codes is part of Pro.',
    publishing: 'Sharing with families is part of Pro.',
  } satisfies Record<PlanLimit, string>,
  benefits: [
    'Unlimited classes and students',
    "Roster import from your school's system",
    'QR cards and stickers for the whole class',
    'Encrypted profiles and links, free for families',
  ],
  loadingOffers: 'Getting the price',
  buy: 'Buy',
  restore: 'Restore purchases',
  unavailable: 'Purchases are unavailable in this version of Saywell.',
  storeFailed: "The store couldn't complete that. Your plan is unchanged.",
  nothingToRestore: 'No active subscription was found for this store account.',
  activated: 'Saywell Pro is active',
  formatPrice: (price: string, period: string) => `${price} a ${period}`,
  renewalTerms:
    'Renews automatically unless you cancel in your store account at least a day before it ends. Your notes stay readable either way.',
  formatExpiry: (date: string) => `Paid until ${date}`,
}
