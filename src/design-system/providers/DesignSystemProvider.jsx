import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SheetPanel } from '../sheets/SheetPanel';
import { BaseProvider } from './BaseProvider';

const PLATFORM_VIEWS = {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  SheetPanel,
};

/** The phone's root provider. Sheets also need an OverlayProvider below the app's own providers. */
export function DesignSystemProvider(props) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BaseProvider platformViews={PLATFORM_VIEWS} {...props} />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
