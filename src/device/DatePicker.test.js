import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHOSEN_DATE = new Date(2026, 2, 9, 12);

let outcomes;

function createPicker() {
  return (
    <DatePicker
      value="2026-03-01"
      labels={{ confirm: 'Done', cancel: 'Cancel', title: 'Date of birth' }}
      onConfirm={date => outcomes.push(date)}
      onCancel={() => outcomes.push('cancelled')}
    />
  );
}

function renderPicker(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  outcomes = [];
  render(createPicker());
}

describe('on Android', () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => renderPicker('android'));

  test('confirms the chosen calendar date', () => {
    getDialog().onValueChange({}, CHOSEN_DATE);
    expect(outcomes).toEqual(['2026-03-09']);
  });

  test('cancels when the dialog is dismissed', () => {
    getDialog().onDismiss();
    expect(outcomes).toEqual(['cancelled']);
  });

  test('does not reopen the dialog when the parent renders again', () => {
    screen.rerender(createPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    renderPicker('ios');
    const wheels = screen.UNSAFE_getByType('DateTimePicker');
    fireEvent(wheels, 'valueChange', {}, CHOSEN_DATE);
  });

  test('confirms the date on the wheels only after a press', () => {
    expect(outcomes).toEqual([]);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(outcomes).toEqual(['2026-03-09']);
  });

  test('discards the date on the wheels when cancelled', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    expect(outcomes).toEqual(['cancelled']);
  });
});
