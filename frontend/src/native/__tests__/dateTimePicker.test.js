import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

async function renderPicker(platform, pickerProps) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await render(<NativeDateTimePicker title="Pickup" {...handlers} {...pickerProps} />);
  return handlers;
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test("opens a date and its limits on the same days in the phone's zone", async () => {
  await renderPicker('android', { mode: 'date', value: '2027-01-12', minDate: '2027-01-10', maxDate: '2027-01-20' });

  expect(getDialogOptions()).toMatchObject({
    value: new Date(2027, 0, 12),
    minimumDate: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 20, 23, 59, 59, 999),
  });
});

test('confirms the time that the Android dialog returns', async () => {
  const { onConfirm } = await renderPicker('android', { mode: 'time', value: '' });

  getDialogOptions().onValueChange({}, new Date(2024, 0, 17, 2, 30));

  expect(onConfirm).toHaveBeenCalledWith('02:30');
});

test('closes when the Android dialog is dismissed', async () => {
  const { onClose } = await renderPicker('android', { mode: 'time', value: '14:30' });

  getDialogOptions().onDismiss();

  expect(onClose).toHaveBeenCalled();
});

test('does not reopen the Android dialog when its parent renders again', async () => {
  await renderPicker('android', { mode: 'time', value: '14:30' });

  await screen.rerender(<NativeDateTimePicker mode="time" value="14:30" onConfirm={jest.fn()} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirms the iOS selection with Done', async () => {
  const { onConfirm } = await renderPicker('ios', { mode: 'date', value: '2027-01-12' });
  await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 15)));

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2027-01-15']]);
});
