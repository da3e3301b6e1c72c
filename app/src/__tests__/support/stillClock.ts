import { act, fireEvent, screen } from '@testing-library/react-native';

/** For each test of the file, time passes only through `pass`. */
export function stopClockInEachTest() {
  beforeEach(() =>
    jest.useFakeTimers({
      now: Date.parse('2026-03-02T10:00:00Z'),
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());
}

export const pass = (ms: number) => act(async () => void jest.advanceTimersByTime(ms));

/** Waits for storage and encryption, which are really asynchronous. Unlike `waitFor`, it lets no time pass. */
export async function until(condition: () => unknown) {
  const giveUpAt = jest.getRealSystemTime() + 60_000;
  while (!condition()) {
    if (jest.getRealSystemTime() > giveUpAt) throw new Error(`Never true: ${condition}`);
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    await pass(0);
  }
}

export const untilText = (text) => until(() => screen.queryAllByText(text).length > 0);

export async function pressButton(name) {
  await until(() => screen.queryByRole('button', { name }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
