import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Touchable } from './Touchable';

/** With `onPress` the card is a button and must not contain other controls. */
export function Card({ onPress, padded = true, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
