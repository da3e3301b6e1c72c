export const privacyNotice = {
  title: 'Privacy notice',
  hint: 'Who is responsible for your data, and how long it is kept',
  noneHint: 'There is none here yet',
  noneTitle: 'There is no privacy notice here yet',
  none: 'Your facility has not filled one in. You can ask them who is responsible for your data, whom to contact and how long it is kept.',
  noFacility: 'You are not linked to a facility. You can ask the one that you were with for its privacy notice.',
  call: 'Call {{number}}',
  version: 'Version {{version, number}}, published {{date}}',
  agreedEarlier: 'You gave your consent under version {{version, number}}, which is in your export.',
  parts: {
    controller: 'Who is responsible for your data',
    contact: 'Whom to contact',
    retention: 'How long your data is kept',
    text: 'More from your facility',
  },

  edit: {
    missing: 'Not filled in. Patients are told so before they consent.',
    intro:
      'Patients can read this before they consent, and in My data. It is shown as you type it, so write in the languages that they read. Each change is a new version, and earlier ones are kept.',
    labels: { controller: 'Controller', contact: 'Contact', retention: 'Retention', text: 'Your own text (optional)' },
    hints: {
      controller: 'The name and address of the organisation that is responsible for the data.',
      contact: 'How to reach your data-protection officer, or whoever answers for them.',
      retention: 'How long you keep the data. The server keeps results until the patient or the operator erases them.',
      text: 'Such as the legal basis, who else handles the data, and where to complain.',
    },
    tooLong: 'That is {{used, number}} characters. Shorten it to {{most, number}}.',
    required: 'Fill this in.',
    publish: 'Publish',
    published: 'Version {{version, number}} is published',
    clashTitle: 'Someone else has just published a version',
    clash: 'Yours is not published. Theirs is shown below. Publish again to replace it.',
  },
} as const;
