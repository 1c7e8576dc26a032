import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, FormContent, Screen } from '../../../design-system';
import { useIsWide } from '../hooks/useIsWide';
import { ASIDE_WIDTH, PAGE_COLUMN } from '../pageColumn';

const SCROLL_MARGIN = 16;

/**
 * A full-bleed `hero` above `children` and `aside`, which are two columns in a wide window and
 * otherwise one. `ref` has `scrollToView(view)`.
 */
export function PortalPage({
  hero,
  aside,
  footer,
  onRefresh,
  scrollEnabled = true,
  children,
  ref,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useImperativeHandle(ref, () => ({
    scrollToView: (view) =>
      view.measureLayout(contentRef.current, (x, y) =>
        scrollRef.current.scrollTo({ y: y - SCROLL_MARGIN }),
      ),
  }));

  return (
    <Screen edges={[]} role="main">
      {/* The bar that mounted last sets the style, and tabs stay mounted when they lose focus. */}
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <FormContent
        ref={scrollRef}
        padded={false}
        onRefresh={onRefresh}
        scrollEnabled={scrollEnabled}
        contentStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false}>
          {hero}
          <View style={[styles.columns, isWide && styles.wideColumns]}>
            <View style={[styles.column, isWide && styles.wideMain]}>{children}</View>
            <View style={[styles.column, isWide && styles.wideAside]}>{aside}</View>
          </View>
        </View>
      </FormContent>
      {footer}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  statusBarBackground: { backgroundColor: colors.nightStart },
  scrollContent: { maxWidth: '100%' },
  columns: {
    ...PAGE_COLUMN,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  wideColumns: { flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.xl },
  column: { gap: spacing.lg },
  wideMain: { flex: 1 },
  wideAside: { width: ASIDE_WIDTH },
}));
