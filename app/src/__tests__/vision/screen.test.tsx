import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { CrashBoundary } from '../../components/common/CrashBoundary';
import { UNTESTABLE } from '../../components/sides/useUntestable';
import { VisionScreen } from '../../screens/tasks/VisionScreen';
import { holdFullBrightness } from '../../services/device/brightness';
import { notify } from '../../components/common/notify';
import { setAppState } from '../support/renderScreen';
import { pass, until, untilText } from '../support/stillClock';
import { openIntro, seeNothing, showLetters, skipEye, startTest, tap } from './drive';
import { brightnessNow, light } from './fakes';

const expectFull = () => until(() => brightnessNow() === 1);
const expectPutBack = (system = 0.3) => until(() => light.system === system && light.window === null);

async function finish(view) {
  await seeNothing();
  await skipEye();
  await skipEye();
  await untilText('Done');
  return (await view.savedSessions('vision')).at(-1);
}

describe('brightness', () => {
  test('is full during the test and put back at the result', async () => {
    const view = await startTest();
    await expectFull();
    expect(await finish(view)).toMatchObject({ status: 'completed', flags: ['eyeSkipped'] });
    await expectPutBack();
  });

  test('is put back when the test is stopped', async () => {
    await startTest();
    await expectFull();
    await tap('Stop');
    await tap('Stop the test');
    await expectPutBack();
  });

  test('is put back when the screen is left', async () => {
    const view = await startTest();
    await expectFull();
    await act(async () => view.unmount());
    await expectPutBack();
  });

  test('is put back when the screen crashes', async () => {
    let crash;
    function Fragile() {
      const [crashed, setCrashed] = useState(false);
      crash = () => setCrashed(true);
      if (crashed) throw new Error('Broken on purpose');
      return <VisionScreen />;
    }
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await startTest({
      Screen: () => (
        <CrashBoundary>
          <Fragile />
        </CrashBoundary>
      ),
    });
    await expectFull();
    await act(async () => crash());
    await expectPutBack();
    logged.mockRestore();
  });

  test.each(['inactive', 'background'])(
    'is put back while the app is %s, and keeps a level set meanwhile',
    async (state) => {
      await startTest();
      await setAppState(state);
      await expectPutBack();
      light.system = 0.6;
      await setAppState('active');
      await expectFull();

      await setAppState(state);
      await pass(11_000);
      await setAppState('active');
      await untilText(/out of view for more than 10 seconds/);
      await expectPutBack(0.6);
    },
  );

  test('is put back after leaving practice', async () => {
    await openIntro();
    expect(brightnessNow()).toBe(0.3);
    await tap(/^Practise/);
    await expectFull();
    await tap('Leave practice');
    await expectPutBack();
  });

  test("never takes its own full level for the patient's, however fast holds follow each other", async () => {
    holdFullBrightness().release();
    const second = holdFullBrightness();
    expect(await second.forced).toBe(true);
    second.release();
    await expectPutBack();
  });

  test('that cannot be forced is asked of the patient, and flagged', async () => {
    light.fails = true;
    const view = await startTest();
    await untilText(/Turn the brightness up to full yourself/);
    expect((await finish(view)).flags).toContain('brightnessNotForced');
  });
});

test('an eye skipped after its first chart reads "Not tested" for the others', async () => {
  await finish(await startTest());
  expect(screen.getAllByText('Not tested')).toHaveLength(5);
  expect(screen.queryByText('None')).toBeNull();
});

test('an eye that can never be tested is left out, and skipping the other is an attempt', async () => {
  const view = await openIntro(VisionScreen, [[UNTESTABLE.eye, ['right']]]);
  await tap('Start');
  await untilText('Cover your right eye');
  await skipEye();
  await untilText('Done');
  expect(view.savedSessions('vision').at(-1)).toMatchObject({ status: 'aborted', reason: 'neitherEye' });
});

test('no toast shows beside the letters; it waits for the end', async () => {
  const shown = jest.spyOn(Toast, 'show');
  const view = await startTest();
  await showLetters();
  notify('Could not save', 'error');
  expect(shown).not.toHaveBeenCalled();
  await act(async () => view.unmount());
  expect(shown).toHaveBeenCalledWith(expect.objectContaining({ text1: 'Could not save' }));
});

test('letters are hidden while colours are inverted', async () => {
  AccessibilityInfo.isInvertColorsEnabled = async () => true;
  await startTest();
  await tap('Show the letters');
  await untilText(/Inverted colours would change their contrast/);
  expect(screen.queryByTestId('letter-line')).toBeNull();
});
