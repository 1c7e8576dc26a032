import { PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetStackContext } from './contexts';

/**
 * Hosts every Sheet and `useConfirm`. Sheet content renders here and sees the contexts above this
 * provider, so place it inside the Redux, adapter and NavigationContainer providers.
 */
export function OverlayProvider({ children }) {
  const [openSheetIds, setOpenSheetIds] = useState([]);
  const registerSheet = useCallback((sheetId) => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);
  const stack = useMemo(() => ({ openSheetIds, registerSheet }), [openSheetIds, registerSheet]);
  const isCovered = openSheetIds.length > 0;

  return (
    <SheetStackContext value={stack}>
      <PortalProvider>
        <ConfirmProvider>
          <View
            aria-hidden={isCovered}
            inert={isCovered}
            collapsable={false}
            style={styles.content}
          >
            {children}
          </View>
        </ConfirmProvider>
      </PortalProvider>
    </SheetStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
