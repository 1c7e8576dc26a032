import { Platform } from 'react-native';
import { describePhoneEntry } from '../../../dev/testing/phoneEntry';

jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);

it("replaces the preset's platform", () => {
  expect(Platform.OS).toBe('android');
});

describe('index.js on Android', describePhoneEntry);
