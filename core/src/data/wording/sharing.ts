import type { SharingFailureReason } from '../../domain/sharingError'
import { formatCount } from './formatCount'

export const sharing = {
  title: 'Family access',
  notSetUp: 'Sharing is not set up in this version of Saywell.',
  statuses: { notShared: 'Not shared', shared: 'Shared', needsUpdate: 'Needs update' },
  statusHints: {
    notShared: 'The code works once you publish.',
    shared: 'Anyone with this code can read the profile.',
    needsUpdate: 'The family sees an earlier version.',
  },
  possiblyOnline: 'A copy may be online. Revoke it to be sure.',
  publish: 'Publish profile',
  update: 'Update profile',
  republish: 'Publish again',
  published: 'Profile published',
  preview: 'Preview',
  previewHint: 'What the family will read',
  previewEmpty: 'Only final notes are shared, and there are none yet.',
  copyLink: 'Copy link',
  shareLink: 'Share link',
  revoke: 'Revoke',
  revokedStatus: 'Revoked',
  revokedTitle: 'Profile revoked',
  resetOffer:
    'If this code reached the wrong person, reset it too. Printed codes then stop working for good, even if you publish again.',
  keepCode: 'Keep code',
  reset: 'Reset QR code',
  resetWarning:
    'Every printed code and profile link for this student stops working for good. You will need to publish and print again.',
  codeReset: 'QR code reset',
  moreOptions: 'More sharing options',
  createLink: 'Create link',
  createLinkHint: 'Opens this one note, with no account',
  updateLink: 'Update link',
  revokeLink: 'Revoke link',
  linkReady: 'The link is ready',
  linkRevoked: 'Link revoked',
  publishClass: 'Publish class',
  publishClassHint: 'Publish or update every profile',
  publishing: 'Publishing',
  upToDate: 'Nothing to publish',
  revokedHint: 'Skipped until you publish from their profile',
  takingDown: 'Taking down shared copies',
  takeDownFailed: 'Nothing was deleted',
  deleteLocally: 'Delete from this phone only',
  failures: {
    timeout: "The server didn't answer in 10 seconds. Try again.",
    refused: 'The server refused this. Check your subscription and sign-in in Settings.',
    serverError: 'The server had a problem. Try again later.',
    signInCancelled: 'Sign-in was cancelled.',
    otherAccount: 'Another Google account published this. Sign in with that account in Settings.',
    receiptRejected: "Your subscription couldn't be verified. Try Restore purchases in Settings.",
    tooLarge: 'A note is too long to share. Shorten it and try again.',
    notShareable: 'Only a final note can be shared.',
  } satisfies Record<SharingFailureReason, string>,
  formatQrCode: (name: string) => `QR code for ${name}`,
  formatOmitted: (count: number) =>
    `${formatCount(count, 'older note is', 'older notes are')} left out, because the profile is full.`,
  formatUpdateOffer: (firstName: string) =>
    `This note may still be in ${firstName}'s shared profile.`,
  formatPublishCount: (count: number) => `Publish ${formatCount(count, 'profile')}`,
  formatPublishResult: (publishedCount: number, total: number) =>
    `${publishedCount} of ${total} published`,
  formatStillOnline: (reason: string, count: number) =>
    `${reason}\n\n${formatCount(count, 'shared profile or link', 'shared profiles or links')} may still be online. If you delete from this phone only, anyone with the code can go on reading. To take it all down later, use Stop sharing everything in Settings.`,
}

export const account = {
  title: 'Sharing account',
  signedIn: 'Signed in',
  signedOut: 'Not signed in',
  signedOutHint: 'You sign in only to publish',
  signIn: 'Sign in with Google',
  signOut: 'Sign out',
  stopSharing: 'Stop sharing everything',
  stopSharingWarning:
    'This takes down every profile and link of your account, including those from another phone. Your notes stay here.',
  sharingStopped: 'Nothing is shared any more',
  delete: 'Delete account',
  deleteWarning:
    "This takes down everything you shared and deletes your sharing account. Your notes stay here. It doesn't cancel your subscription.",
  deleted: 'Account deleted',
}
