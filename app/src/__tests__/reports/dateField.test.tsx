import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { readDay } from '@ms-monitoring/core/typedDay';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '../../components/common/DateField';
import { renderScreen } from '../support/renderScreen';
import { pressButton, stopClockInEachTest } from '../support/stillClock';

stopClockInEachTest();

test("the phone's calendar keeps to the bounds, and leaves what was typed until a day is picked", async () => {
  const bounds = { today: '2026-03-02', latest: '2026-03-02' };
  const onChangeText = jest.fn();
  await renderScreen(() => <DateField label="Date" value="1/2" onChangeText={onChangeText} bounds={bounds} />);
  await pressButton('Pick from a calendar');
  const picker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByTestId('calendar').props;
  expect([picker.maximumDate, onChangeText.mock.calls]).toEqual([new Date('2026-03-02T12:00:00Z'), []]);
  await act(async () => picker.onValueChange({}, new Date('2026-02-01T12:00:00Z')));
  expect(readDay(onChangeText.mock.lastCall[0], bounds)).toEqual({ day: '2026-02-01' });
});
