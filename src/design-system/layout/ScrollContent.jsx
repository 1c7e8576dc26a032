import { ScrollView } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { usePlatformViews } from '../providers/PlatformViewsContext';
import { useTheme } from '../theme/ThemeContext';

// Clears a StickyFooter with a total above its button, and the focused field's error text.
const FOCUSED_FIELD_CLEARANCE = 150;

function useContentStyle({ padded, gap }) {
  const { contentColumn, spacing } = useTheme();
  const bottomInset = useBottomInset();
  return {
    ...contentColumn,
    flexGrow: 1,
    gap: gap ?? spacing.lg,
    paddingTop: padded ? spacing.sm : 0,
    paddingHorizontal: padded ? spacing.lg : 0,
    paddingBottom: spacing.xl + bottomInset,
  };
}

/** Centered scrolling column. `onRefresh` enables pull to refresh and returns a promise. */
export function ScrollContent({ padded = true, gap, onRefresh, contentStyle, ...props }) {
  const columnStyle = useContentStyle({ padded, gap });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[columnStyle, contentStyle]}
      {...props}
    />
  );
}

/** Like ScrollContent, and keeps the focused field above the keyboard and the StickyFooter. */
export function FormContent({ padded = true, gap, onRefresh, contentStyle, ...props }) {
  const columnStyle = useContentStyle({ padded, gap });
  const refreshControl = useRefreshControl(onRefresh);
  const { KeyboardAwareScrollView } = usePlatformViews();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, contentStyle]}
      {...props}
    />
  );
}
