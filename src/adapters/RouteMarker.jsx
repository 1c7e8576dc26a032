import Warehouse from 'lucide-react-native/icons/warehouse';
import { View } from 'react-native';
import { createThemedStyles, Text, useTheme } from '../design-system';

export const ROUTE_MARKER_SIZE = 28;

export function isRoutePin({ number, isBase }) {
  return Boolean(number || isBase);
}

/** A stop's `number`, or with `isBase` the place where a route starts and ends. */
export function RouteMarker({ number, isBase = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, isBase && styles.base]}>
      {isBase ? (
        <Warehouse size={14} color={colors.background} />
      ) : (
        <Text variant="captionStrong" color="onFill" tabular allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  marker: {
    width: ROUTE_MARKER_SIZE,
    height: ROUTE_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primaryFill,
  },
  base: { borderRadius: 9, backgroundColor: colors.text },
}));
