import BottomSheet, { BottomSheetTextInput, BottomSheetView } from '@gorhom/bottom-sheet';
import { memo, useContext, useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import {
  BackHandler,
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, sizes } from '../tokens/metrics';
import { SheetContext, SheetStackContext } from './contexts';
import { SheetBody } from './SheetBody';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetChrome';

const ANIMATION_CONFIG = { duration: motion.standardMs, easing: Easing.out(Easing.cubic) };
// Room above the content for a handle with a two-line title and a strip of backdrop.
const HANDLE_CLEARANCE = 104;

// BottomSheetTextInput moves the sheet above the keyboard, but throws outside a sheet. A browser
// makes room for its keyboard itself, and has none of the node handles that this input looks up.
const SheetTextInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

// Callers usually clear a sheet's data as they close it; this keeps the last content on exit.
const Freeze = memo(
  function Freeze({ children }) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/** Adds the sheet to the stack while `isOpen`, and returns whether it is the topmost one. */
function useSheetStack(isOpen) {
  const sheetId = useId();
  const { openSheetIds, registerSheet } = useContext(SheetStackContext);
  useEffect(() => (isOpen ? registerSheet(sheetId) : undefined), [isOpen, registerSheet, sheetId]);
  return isOpen && openSheetIds[openSheetIds.length - 1] === sheetId;
}

function useAndroidBackButton(isEnabled, onPress) {
  const handleBackPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  subtitle,
  header,
  footer,
  padded = true,
  fullHeight = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheetRef = useRef(null);
  const [hostSize, setHostSize] = useState(windowSize);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const isTopmost = useSheetStack(isOpen);

  // The frozen subtree keeps its last callbacks, so they read the current isOpen from a ref.
  const isOpenRef = useRef(isOpen);
  useEffect(() => {
    isOpenRef.current = isOpen;
  }, [isOpen]);

  function requestClose() {
    if (isOpenRef.current) onClose();
  }

  function handleSheetClosed() {
    requestClose();
    setDragCloseCount((count) => count + 1);
  }

  useAndroidBackButton(isTopmost, requestClose);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
    // The caller kept isOpen true after a drag, for example to confirm discarding changes.
    else if (dragCloseCount > 0) sheetRef.current?.expand();
  }, [isOpen, dragCloseCount]);

  const maxHeight = hostSize.height - insets.top - keyboardHeight - HANDLE_CLEARANCE;
  // Android reports the keyboard's height without the navigation bar, so the sheet rises that much
  // less and still needs the inset.
  const isBottomInsetCleared = keyboardHeight > 0 && Platform.OS !== 'android';
  const bodyStyle = {
    maxHeight,
    height: fullHeight ? maxHeight : undefined,
    paddingBottom: isBottomInsetCleared ? 0 : insets.bottom,
  };

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      inert={!isOpen}
      onAccessibilityEscape={requestClose}
      onLayout={(event) => setHostSize(event.nativeEvent.layout)}
      style={[styles.host, !isOpen && styles.exiting]}
    >
      <Freeze isFrozen={!isOpen}>
        <SheetContext value={{ title, subtitle, onClose: requestClose, TextInput: SheetTextInput }}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            enablePanDownToClose
            // Over-drag adds hidden padding, which a browser scrolls into view on input focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            // Only the handle drags, so maps, pickers and signature pads keep their gestures.
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            topInset={insets.top}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={handleSheetClosed}
            style={{ marginHorizontal: Math.max(0, (hostSize.width - sizes.sheetMaxWidth) / 2) }}
          >
            <BottomSheetView>
              <SheetBody header={header} footer={footer} padded={padded} style={bodyStyle}>
                {children}
              </SheetBody>
            </BottomSheetView>
          </BottomSheet>
        </SheetContext>
      </Freeze>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden' },
  exiting: { pointerEvents: 'none' },
});
