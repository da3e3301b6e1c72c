export const leaving = {
  withdrawalWaits:
    'Your withdrawal of consent has not reached the server yet. It is sent when this app is open with a connection, signed in or not.',
  withdrawalNeedsSignIn:
    'Your withdrawal of consent has not reached the server. Connect and let it be sent before you go.',
  why: {
    signInEnded: 'Your sign-in has ended. Please sign in again.',
    idle: 'The screen was locked after 15 minutes without use. Sign in to go on.',
    passkeyRequired:
      'Your facility requires you to sign in with your passkey. If it is lost, ask whoever runs your server for a link.',
    passkeyAdded: 'Your passkey is ready. Now sign in with it.',
    accountDeleted: 'Your deletion request was received, and this device has been wiped.',
    deletionNotMade: 'Your sign-in had ended, so this request deleted nothing. Sign in and ask again.',
    deletionUnconfirmed:
      'This device has been wiped, but the server has not confirmed your deletion request. Sign in again: if your account is still there, ask again.',
    deviceWiped: 'Your data has been removed from this device. Your account stays as it is.',
    removedFromFacility:
      'An administrator has removed you from your facility, so you can no longer see anything of it.',
  },
  remove: 'Remove from this device',
  removeHint: 'Signs you out and wipes your results here',
  removal: {
    action: 'Sign out and remove',
    device: 'You will be signed out, and your results and settings wiped from this device.',
    account: 'Your account stays. What your care team has received comes back when you sign in again.',
    title: 'Remove from this device?',
    confirm: 'Remove',
  },
  onlyHere_one: '{{count, number}} result or report is held nowhere else, and would be lost.',
  onlyHere_other: '{{count, number}} results or reports are held nowhere else, and would be lost.',
  noneOnlyHere: 'No result is waiting to be sent or kept only here.',
  onlyHereSignedOut_one:
    '{{count, number}} result or report is held nowhere else, and would be lost. To keep a copy, sign in and export first.',
  onlyHereSignedOut_other:
    '{{count, number}} results or reports are held nowhere else, and would be lost. To keep a copy, sign in and export first.',
  leftBehind: 'This device still holds data from an earlier sign-in, encrypted.',
  leftBehindBy: 'This device still holds data of {{address}}, encrypted.',
} as const;
