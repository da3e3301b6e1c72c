export const dates = {
  pick: 'Pick from a calendar',
  use: 'Use this date',
  example: 'For example, {{example}}',
  dateRequired: 'Enter a date, such as {{example}}.',
  dateUnreadable: 'Enter the day, month and year, such as {{example}}.',
  dateImpossible: 'There is no such date. Check the day, month and year.',
  dateAmbiguous: 'That can be read in more than one way. Which do you mean?',
  dateTooEarly: 'Enter {{earliest}} or a later date.',
  dateTooLate: 'Enter {{latest}} or an earlier date.',
} as const;
