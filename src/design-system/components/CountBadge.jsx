import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Renders nothing for 0. It is decorative: put the count in the label of its control. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="tabLabel" color="onFill" tabular maxFontSizeMultiplier={1.15}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
    pointerEvents: 'none',
  },
}));
