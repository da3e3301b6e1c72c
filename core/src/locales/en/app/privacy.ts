export const myData = {
  consent: 'Consent',
  purposes: { monitoring: 'Monitoring', sharing: 'Sharing with the care team', reminders: 'Reminders' },
  lastChanged: 'Last changed {{date}}',
  withdrawalPending: 'Your withdrawal holds on this phone. The server is told as soon as there is a connection.',
  notShared_one: '{{count, number}} result or report is not shared. It is only on this phone and has no backup.',
  notShared_other:
    '{{count, number}} results or reports are not shared. They are only on this phone and have no backup.',
  sendNow: 'Send to my care team',
  switchOn: {
    monitoring: {
      title: 'Start monitoring again?',
      message:
        'You can take tests again, and their results are saved on this phone. Your facility sees your name and that you have joined.',
      confirm: 'I agree',
    },
    sharing: {
      title: 'Share with your care team?',
      message:
        'Your results are sent, encrypted, to the clinicians at {{facility}} for use in your care. Your earlier history will reappear for them, with anything that you shared with another facility.',
      confirm: 'Share my results',
    },
  },
  yourFacility: 'Any facility that you join',
  unknownTitle: 'Do you want to go on sharing?',
  unknown:
    'This phone could not read your last choice, so it sends nothing. Your care team can still see what was sent before.',
  switchOff: {
    monitoring: {
      title: 'Withdraw your consent?',
      message:
        'Tests, reminders and sharing stop, and your care team no longer sees your results. You keep your history, and can still export or delete it.',
      confirm: 'Withdraw consent',
    },
    sharing: {
      title: 'Stop sharing?',
      message:
        'Your care team no longer sees your results, earlier ones included. New results stay on this phone and have no backup.',
      confirm: 'Stop sharing',
    },
  },
  sendTitle_one: 'Send {{count, number}} result or report that is not shared?',
  sendTitle_other: 'Send {{count, number}} results or reports that are not shared?',
  sendMessage: 'What you saved while sharing was off stays on this phone unless you send it.',
  send: 'Yes, send',
  keep: 'No, keep on this phone',

  accessLog: 'Who has opened my record',
  nobody: 'Nobody has opened it yet.',
  accessed: { viewed: 'Opened {{date}}', exported: 'Downloaded {{date}}' },

  export: 'Export',
  exportHint: 'Everything held about you, as a JSON file',
  exporting: 'Preparing your file',
  exportOfflineTitle: 'The server could not be reached',
  exportOffline: 'You can export what is on this phone. Your consent records and access log would be missing.',
  exportPhoneOnly: 'Export this phone only',
} as const;

export const deletion = {
  title: 'Request deletion',
  heading: 'Delete your account and data',
  access: 'Your care team loses access at once, and you are signed out everywhere.',
  phone:
    'This phone is wiped now, and other devices where you are signed in when they next connect. On one where you are signed out, choose “Remove from this device” on its Welcome screen.',
  server: 'The server erases your data within 30 days.',
  care: 'Your usual care is not affected. Copies that your facility has put in its own records stay there.',
  exportFirst: 'This cannot be undone, so you may want a copy first. Check that it opens before you delete.',
  everything: {
    action: 'Delete my data',
    title: 'Delete everything?',
    message: 'Your account and all your results will be erased for good.',
    confirm: 'Delete everything',
  },
  offlineTitle: 'The server has not confirmed your request',
  offline:
    'It may not have arrived, so try again with a connection. You can wipe this phone meanwhile, but that deletes nothing on the server.',
  thisPhone: {
    action: 'Wipe this phone only',
    title: 'Wipe this phone?',
    message: 'You will be signed out. No result is waiting to be sent or kept only here.',
    confirm: 'Wipe it',
  },
} as const;
