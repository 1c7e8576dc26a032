import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { BrowserDesignSystemProvider } from '../design-system';
import { PortalSkeleton } from '../features/portal/components/PortalSkeleton';
import { createLazyScreen } from '../navigation/createLazyScreen';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppProviders } from './AppProviders';

// A visit starts at one of these two, and loads only that one's code. The modules are also listed
// in scripts/check-bundles.mjs.
const LazyMainScreen = createLazyScreen(
  async () => (await import('./PortalMainScreen')).PortalMainScreen,
);
const LinkScreen = createLazyScreen(
  async () => (await import('../features/portal/screens/PortalLinkScreen')).PortalLinkScreen,
  <PortalSkeleton />,
);

/** A link opens above this screen, which does not load until the client goes to it. */
function MainScreen() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  return hasBeenFocused && <LazyMainScreen />;
}

/** The browser portal. It must import no staff or crew screen. */
export function PortalApp({ adapters }) {
  return (
    <AppProviders adapters={adapters} DesignProvider={BrowserDesignSystemProvider}>
      <RootNavigator MainScreen={MainScreen} LinkScreen={LinkScreen} />
    </AppProviders>
  );
}
