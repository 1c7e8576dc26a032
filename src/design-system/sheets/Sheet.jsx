import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatformViews } from '../providers/PlatformViewsContext';
import { ThemeContext, useTheme } from '../theme/ThemeContext';
import { motion } from '../tokens/metrics';
import { ConfirmContext } from './contexts';

/** Keeps the panel mounted during its exit animation, and counts openings for use as a key. */
function usePresence(isOpen) {
  const [presence, setPresence] = useState({ isOpen, isMounted: isOpen, openCount: 0 });
  if (presence.isOpen !== isOpen) {
    setPresence({ isOpen, isMounted: true, openCount: presence.openCount + (isOpen ? 1 : 0) });
  }

  const isExiting = !isOpen && presence.isMounted;
  useEffect(() => {
    if (!isExiting) return undefined;
    const timeoutId = setTimeout(
      () => setPresence((current) => ({ ...current, isMounted: false })),
      motion.slowMs,
    );
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return presence;
}

/**
 * Controlled bottom sheet. `onClose` is a request: the sheet stays open until `isOpen` is false.
 * `children` mount afresh on each opening.
 */
export function Sheet({ isOpen, ...props }) {
  const { isMounted, openCount } = usePresence(Boolean(isOpen));
  const { SheetPanel } = usePlatformViews();
  // The host renders all portals as one array, so each sheet needs a unique key there.
  const sheetId = useId();
  // These contexts are provided below the portal host, so they are forwarded explicitly.
  const theme = useTheme();
  const confirm = useContext(ConfirmContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    // A keyboard left open by the screen would cover the sheet, and the sheet's would outlive it.
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <Portal key={openCount}>
      <ThemeContext value={theme} key={`${sheetId}-${openCount}`}>
        <ConfirmContext value={confirm}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              <SheetPanel isOpen={Boolean(isOpen)} {...props} />
            </NavigationRouteContext>
          </NavigationContext>
        </ConfirmContext>
      </ThemeContext>
    </Portal>
  );
}
