import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DesignSystemProvider, OverlayProvider, Sheet } from '..';
import { SheetBody } from './SheetBody';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function renderSheet(platform, onClose = jest.fn()) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <DesignSystemProvider mode="light">
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayProvider>
          <Sheet isOpen title="Note" onClose={onClose} />
        </OverlayProvider>
      </SafeAreaInsetsContext>
    </DesignSystemProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());

it("requests to close on Android's back button", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderSheet('android', onClose);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  handleBackPress();

  expect(onClose).toHaveBeenCalled();
});

it.each([
  ['ios', 0],
  ['android', INSETS.bottom],
])('on %s, pads %d points above the keyboard', (platform, expectedPadding) => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  renderSheet(platform);

  const { style } = screen.UNSAFE_getByType(SheetBody).props;
  expect(StyleSheet.flatten(style).paddingBottom).toBe(expectedPadding);
});
