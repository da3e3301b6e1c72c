export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  progress: '{{done, number}} of {{total, number}}',
  progressCaption: 'done today',
  today: 'Today',
  comingUp: 'Coming up',
  nothingDue: 'Nothing due today',
  nextOn: 'Next: {{date}}',
  minutes: 'About {{count, number}} min',
  status: { due: 'Due', overdue: 'Overdue', done: 'Done', paused: 'Paused' },
  inDays_one: 'Tomorrow',
  inDays_other: 'In {{count, number}} days',
  paused: 'Paused by your care team',
  unsentTitle: 'Not sent for over 7 days',
  unsent_one:
    '{{count, number}} result or report has not reached your care team. It is only on this phone. Connect to the internet to send it.',
  unsent_other:
    '{{count, number}} results or reports have not reached your care team. They are only on this phone. Connect to the internet to send them.',
  sendNow: 'Send now',
  refused_one:
    'The server did not accept {{count, number}} result or report. It is only on this phone, and is offered again after an update. Please tell your care team.',
  refused_other:
    'The server did not accept {{count, number}} results or reports. They are only on this phone, and are offered again after an update. Please tell your care team.',
  unreadable_one: '{{count, number}} stored record could not be read and was set aside. The rest could be read.',
  unreadable_other: '{{count, number}} stored records could not be read and were set aside. The rest could be read.',
  notSharing: 'Sharing is off. Results stay on this phone and have no backup.',
  unlinked: 'You are not linked to a facility. You can still see your history. New results are only on this phone.',
} as const;
