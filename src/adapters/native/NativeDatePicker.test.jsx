import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', () => screen.getByTestId('calendar').props],
  ['android', () => DateTimePickerAndroid.open.mock.lastCall[0]],
])('NativeDatePicker on %s', (platform, getPickerProps) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  it("shows the value as a date in the device's zone", () => {
    render(<NativeDatePicker value="2026-11-01" onChange={jest.fn()} />);

    expect(getPickerProps().value).toEqual(new Date(2026, 10, 1));
  });

  it('reports the chosen calendar date', () => {
    const onChange = jest.fn();
    render(<NativeDatePicker value={null} onChange={onChange} />);

    getPickerProps().onValueChange({}, new Date(2026, 11, 24, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2026-12-24');
  });
});

describe("Android's dialog", () => {
  beforeEach(() => {
    Platform.OS = 'android';
    render(<NativeDatePicker value="2026-11-01" onChange={jest.fn()} />);
  });

  it('opens again from the field after the user cancels', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Date, Nov 1, 2026' }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });

  it('keeps its selection when the screen renders again', () => {
    screen.rerender(<NativeDatePicker value="2026-11-01" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
