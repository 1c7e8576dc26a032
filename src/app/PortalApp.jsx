import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { BrowserDesignSystemProvider, DetailSkeleton, Screen } from '../design-system';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppProviders } from './AppProviders';

// A visit starts at one of these two, and loads only that one's code. The modules are also listed
// in scripts/check-bundles.mjs.
const LazyMainScreen = lazy(async () => ({
  default: (await import('./PortalMainScreen')).PortalMainScreen,
}));
const LazyLinkScreen = lazy(async () => ({
  default: (await import('../features/portal/screens/PortalLinkScreen')).PortalLinkScreen,
}));

const LOADING_SCREEN = (
  <Screen>
    <DetailSkeleton />
  </Screen>
);

/** A link opens above this screen, which does not load until the client goes to it. */
function MainScreen() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  return <Suspense fallback={LOADING_SCREEN}>{hasBeenFocused && <LazyMainScreen />}</Suspense>;
}

function LinkScreen(props) {
  return (
    <Suspense fallback={LOADING_SCREEN}>
      <LazyLinkScreen {...props} />
    </Suspense>
  );
}

/** The browser portal. It must import no staff or crew screen. */
export function PortalApp({ adapters }) {
  return (
    <AppProviders adapters={adapters} DesignProvider={BrowserDesignSystemProvider}>
      <RootNavigator MainScreen={MainScreen} LinkScreen={LinkScreen} />
    </AppProviders>
  );
}
