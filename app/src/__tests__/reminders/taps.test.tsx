import { act, fireEvent, screen } from '@testing-library/react-native';
import { notifications } from '../support/fakeNotifications';
import { renderApp } from '../support/renderApp';
import { seedPatient } from '../support/renderAsPatient';
import { pressButton, stopClockInEachTest, until, untilText } from '../support/stillClock';

stopClockInEachTest();

const tapReminder = (taskType) => act(async () => notifications.tap({ content: { data: { taskType } } }));

test("a reminder opens its task from another task's intro or last page, but never ends a running one", async () => {
  await seedPatient();
  renderApp();
  await pressButton(/^Cognition/);
  await untilText('Each symbol has a number');
  await tapReminder('moodQ');
  await untilText('How you have been feeling');

  await pressButton('Next');
  await pressButton('Start');
  await untilText('Mood: 1 of 14');
  await tapReminder('fatigueQ');
  fireEvent.press(screen.getAllByRole('radio')[0]);
  await until(() => screen.queryByText('1 of 14 answered so far', { includeHiddenElements: true }));
  await pressButton('Finish later');
  await untilText('Saved for later');

  await tapReminder('fatigueQ');
  await untilText('How tiredness affects your days');
  await pressButton('Back');
  await untilText('1 of 14 answered so far');
});
