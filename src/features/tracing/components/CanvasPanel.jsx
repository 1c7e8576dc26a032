import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, useBottomInset } from '../../../design-system';

const MIN_HEIGHT = 240;
const MAX_HEIGHT = 360;
const WINDOW_HEIGHT_RATIO = 0.37;

/** The card below a `TraceCanvas`. Its height ignores its content, so the photo never shifts. */
export function CanvasPanel({ heightRatio = WINDOW_HEIGHT_RATIO, children }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const preferredHeight = useWindowDimensions().height * heightRatio;
  const height = Math.round(Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, preferredHeight)));
  return (
    <View style={[styles.panel, { height: height + bottomInset, paddingBottom: bottomInset }]}>
      {children}
    </View>
  );
}

export function PanelRow({ style, children }) {
  return <View style={[useStyles().row, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, contentColumn, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  panel: {
    ...contentColumn,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
