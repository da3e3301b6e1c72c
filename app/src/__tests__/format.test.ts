function formatOn(languageTags, timeZone = 'Europe/Paris') {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => languageTags.map((languageTag) => ({ languageTag })),
    getCalendars: () => [{ timeZone }],
  }));
  return require('../utils/format');
}

test.each(['C', 'en_US', 'en-US@posix', ''])('the unusable language tag "%s" is passed over', (tag) => {
  expect(formatOn([tag]).formatNumber(1234.5, 1)).toBe('1,234.5');
  expect(formatOn([tag, 'en-GB']).formatDay('2026-03-04')).toBe('4 Mar 2026');
});

test('an unusable time zone counts as UTC', () => {
  expect(formatOn(['en-GB'], 'Etc/Unknown').formatInstant('2026-03-04T10:30:00Z', 'time')).toBe('10:30');
});
