import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays the kind %s as %s', (kind, expectedType) => {
  haptics.trigger(kind);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
