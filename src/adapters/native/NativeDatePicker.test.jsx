import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return function DateTimePicker(props) {
    return <View testID="calendar" {...props} />;
  };
});

describe.each(['ios', 'android'])('NativeDatePicker on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  it("shows the value as a date in the device's zone", () => {
    render(<NativeDatePicker value="2026-11-01" onChange={jest.fn()} />);

    expect(screen.getByTestId('calendar')).toHaveProp('value', new Date(2026, 10, 1));
  });

  it('reports the chosen calendar date', () => {
    const onChange = jest.fn();
    render(<NativeDatePicker value={null} onChange={onChange} />);

    fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(2026, 11, 24, 23, 30));

    expect(onChange).toHaveBeenCalledWith('2026-12-24');
  });
});

it('reopens a dismissed Android dialog from the field', () => {
  Platform.OS = 'android';
  render(<NativeDatePicker value="2026-11-01" onChange={jest.fn()} />);
  fireEvent(screen.getByTestId('calendar'), 'dismiss');
  expect(screen.queryByTestId('calendar')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Date, Nov 1, 2026' }));

  expect(screen.getByTestId('calendar')).toBeOnTheScreen();
});
