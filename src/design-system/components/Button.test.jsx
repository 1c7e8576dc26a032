import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('Button', () => {
  it('ignores a second press while the first is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);

    pressSave();
    pressSave();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after the previous one settles', async () => {
    const onPress = jest.fn().mockResolvedValue();
    render(<Button label="Save" onPress={onPress} />);

    await act(async () => pressSave());
    pressSave();

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it.each(['loading', 'disabled'])('ignores presses while %s', (propName) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);

    pressSave();

    expect(onPress).not.toHaveBeenCalled();
  });
});
