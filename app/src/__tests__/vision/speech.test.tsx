import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ANSWER_MODE } from '../../components/vision/settings';
import { canRecogniseSpeech } from '../../services/device/speech';
import { setAppState } from '../support/renderScreen';
import { pass, untilText } from '../support/stillClock';
import { lettersShown, openIntro, showLetters, skipEye, startTest, tap } from './drive';
import { beginSpeaking, emit, fallSilent, voice } from './fakes';

const final = (transcript, confidence = 0.9) =>
  emit('result', { isFinal: true, results: [{ transcript, confidence }] });

async function utterance(events) {
  expect(voice.open).toBe(true);
  await pass(1000);
  await act(async () => {
    events();
    fallSilent();
  });
}

const say = (words, confidence?) =>
  utterance(() => {
    beginSpeaking(words);
    final(words, confidence);
  });

async function startAloud() {
  const view = await startTest({ answers: 'I say them aloud' });
  expect(voice.open).toBe(false);
  await showLetters();
  return view;
}

const expectAsked = (position) => expect(screen.getByText(new RegExp(`^Letter ${position} of 5`))).toBeTruthy();

test('a chart can be read aloud, with every utterance recognised on the phone', async () => {
  const view = await startAloud();
  const letters = lettersShown();
  for (const words of [letters[4], 'undo', letters[0], "can't see", 'pass', 'pass', letters[1], 'next'])
    await say(words);
  expect(voice.open).toBe(false);
  await skipEye();
  await skipEye();
  await untilText('Done');

  const { conditions, results } = (await view.savedSessions('vision')).at(-1);
  expect([conditions.answeredBy, results[0].correctLetters]).toEqual(['speech', 1]);
  expect(voice.starts.length).toBeGreaterThanOrEqual(8);
  for (const options of voice.starts) {
    expect(options).toMatchObject({ requiresOnDeviceRecognition: true, lang: 'en-GB' });
    expect(options.recordingOptions).toBeUndefined();
  }
});

test('an unclear letter is asked again, never scored', async () => {
  await startAloud();
  await say('B');
  await say('C', 0.3);
  await say('C D');
  await utterance(() => emit('nomatch'));
  await utterance(() => emit('result', { isFinal: false, results: [{ transcript: 'C', confidence: 0.9 }] }));
  await utterance(() => emit('error', { error: 'no-speech' }));
  expectAsked(1);
  expect(screen.getByText(/Say it again/)).toBeTruthy();
  await say('D for delta');
  expectAsked(2);
});

test('a letter counts once when it is reported twice, or tapped while it is being recognised', async () => {
  await startAloud();
  await utterance(() => {
    final('C');
    jest.advanceTimersByTime(1000);
    final('C');
  });
  expectAsked(2);
  await act(async () => beginSpeaking('D'));
  await tap('D');
  await say('D');
  expectAsked(3);
});

test('a letter said after a tapped one counts, silence is no mistake, and the sounds of the phone are left alone', async () => {
  await startAloud();
  await tap('D');
  await say('C');
  expectAsked(3);
  await utterance(() => emit('nomatch'));
  expect(screen.getByText('Listening')).toBeTruthy();
  await say('K');
  expectAsked(4);
  expect(voice).toMatchObject({ beeps: 0, audioMode: 'default' });
});

test('the microphone is asked for only when speech is chosen', async () => {
  await startTest();
  await showLetters();
  expect(voice).toMatchObject({ asked: 0, starts: [] });
});

test('a refused microphone is explained, and another way can be chosen', async () => {
  voice.allowed = false;
  await openIntro();
  await tap(/I say them aloud/, 'radio');
  await tap('Start');
  expect(screen.getByText('Microphone access needed')).toBeTruthy();
  await tap(/Someone taps for me/, 'radio');
  await tap('Start');
  await untilText('Cover your left eye');
});

test.each([{ onDevice: false }, { locales: [] }, { locales: ['fr-FR'] }])(
  'a phone with %j offers a companion instead',
  async (phone) => {
    Object.assign(voice, phone);
    await openIntro(undefined, [[ANSWER_MODE, 'speech']]);
    await untilText(/cannot recognise speech privately/);
    expect(screen.queryByText('I say them aloud')).toBeNull();
  },
);

test("an English other than the phone's own is trusted only on Android, which lists what is installed", async () => {
  voice.locales = ['en-US'];
  expect(await canRecogniseSpeech()).toBe(Platform.OS === 'android');
});

test.each([
  [
    'on-device recognition goes away',
    () => {
      voice.onDevice = false;
      emit('end');
    },
  ],
  ['the recogniser fails', () => emit('error', { error: 'audio-capture' })],
])('listening stops when %s, and the keypad goes on', async (_when, fault) => {
  await startAloud();
  await utterance(fault);
  expect([voice.open, voice.starts.length]).toEqual([false, 1]);
  expect(screen.getByText(/Listening stopped/)).toBeTruthy();
  await tap('C');
  expectAsked(2);
});

test('the microphone is closed in the background and on leaving', async () => {
  const view = await startAloud();
  await setAppState('background');
  expect(voice.open).toBe(false);
  await setAppState('active');
  expect(voice.open).toBe(true);
  await act(async () => view.unmount());
  expect(voice.open).toBe(false);
});
