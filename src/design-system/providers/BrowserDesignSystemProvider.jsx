import { lazy, Suspense } from 'react';
import { ScrollView, View } from 'react-native';
import { BaseProvider } from './BaseProvider';

const LazySheetPanel = lazy(async () => ({
  default: (await import('../sheets/SheetPanel')).SheetPanel,
}));

function SuspendedSheetPanel(props) {
  return (
    <Suspense>
      <LazySheetPanel {...props} />
    </Suspense>
  );
}

// A browser makes room for its keyboard itself.
const PLATFORM_VIEWS = {
  KeyboardAvoidingView: View,
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView: View,
  SheetPanel: SuspendedSheetPanel,
};

/** The portal's root provider. It downloads the bottom sheet when the first one opens. */
export function BrowserDesignSystemProvider(props) {
  return <BaseProvider platformViews={PLATFORM_VIEWS} {...props} />;
}
