import * as de from '@ms-monitoring/core/locales/de/app/index';
import * as fr from '@ms-monitoring/core/locales/fr/app/index';
import { builtInInstrumentsIn } from '@ms-monitoring/core/questionnaire/builtIn';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { readDay } from '@ms-monitoring/core/typedDay';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Settings } from 'react-native';
import * as en from '@ms-monitoring/core/locales/en/app/index';
import { DRAFTS } from '../components/questionnaire/useDraft';
import { switchTo, t } from '../locales/i18n';
import { canRecogniseSpeech } from '../services/device/speech';
import { formatDay, formatNumber } from '../utils/format';
import { notifications } from './support/fakeNotifications';
import { server } from './support/fakeServer';
import { renderApp } from './support/renderApp';
import { seedPatient } from './support/renderAsPatient';
import { pressButton, stopClockInEachTest, until, untilText } from './support/stillClock';

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { set: jest.fn() } }));
stopClockInEachTest();

const pressRole = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('numbers, plurals and dates follow the language', () => {
  switchTo('fr', fr);
  expect([formatNumber(1.5, 1), t('units.steps', { count: 0 }), t('units.points', { count: 0 })]).toEqual([
    '1,5',
    'pas',
    'point',
  ]);
  switchTo('de', de);
  expect([formatNumber(1234.5, 1), t('units.points', { count: 0 })]).toEqual(['1.234,5', 'Punkte']);
  expect(t('findings.facts.sentence', { text: formatDay('2026-01-09', 'short') })).toBe('9. Jan.');
});

test.each(Object.entries({ fr, de }))('each date that the app writes in %s can be typed back', (language, texts) => {
  switchTo(language, texts);
  for (let month = 1; month <= 12; month++) {
    const day = `2026-${String(month).padStart(2, '0')}-03`;
    for (const style of ['medium', 'full']) expect(readDay(formatDay(day, style), { today: day })).toEqual({ day });
  }
});

test('spoken answers are offered in English only', async () => {
  switchTo('de', de);
  expect(await canRecogniseSpeech()).toBe(false);
  switchTo('en', en);
  expect(await canRecogniseSpeech()).toBe(true);
});

test('a choice reaches reminders, prompts and the server, and a begun questionnaire keeps its wording', async () => {
  const draft = { instrumentId: 'built-in-mood@1', answers: [1, ...Array(13).fill(null)], savedAtMs: Date.now() };
  const sessions = [syntheticSession('fatigueQ', { endedAt: '2026-01-05T15:00:00Z' })];
  await seedPatient({ sessions, settings: [[DRAFTS.mood, draft]] });
  renderApp();
  await until(() => notifications.pending.length > 0 && screen.queryByRole('tab', { name: 'Profile' }));

  await pressRole('tab', 'Profile');
  await pressRole('radio', 'Deutsch');
  await until(() => server.requestsTo('putLanguage').length > 0);
  expect(server.requestsTo('putLanguage')[0].body).toEqual({ language: 'de' });
  await until(() => notifications.pending[0]?.content.title === de.reminders.noticeTitle);
  expect(Object.values(de.reminders.notice)).toContain(notifications.pending[0].content.body);
  expect(Settings.set.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ AppleLanguages: ['de'] }]] : []);

  await pressRole('tab', de.tabs.Home);
  await pressButton(new RegExp(`^${de.tasks.fatigueQ}`));
  await untilText(de.language.otherQuestions);
  expect(screen.getByText(builtInInstrumentsIn('de').fatigue.name)).toBeOnTheScreen();
  await pressButton(de.common.back);
  await pressButton(new RegExp(`^${de.tasks.moodQ}`));
  await until(() => screen.queryByText(builtInInstrumentsIn('en').mood.name));
  await pressButton(de.common.next);
  await until(() => screen.queryByText(de.questionnaire.startAfresh));
});
