import { View } from 'react-native';
import { createThemedStyles, Text } from '../../../design-system';

export const ATTACHMENT_WIDTH = 264;

/** The column that holds one message, on the right for the viewer's side. */
export function MessageColumn({ isOwn, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.column, isOwn && styles.ownColumn, style]} {...props} />;
}

export function Bubble({ text, isOwn }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
      <Text variant="bodyLarge" color={isOwn ? 'onFill' : 'text'} selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  column: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
  bubble: { maxWidth: '84%', paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: 20 },
  ownBubble: { backgroundColor: colors.primaryFill, borderBottomRightRadius: 6 },
  otherBubble: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: 6,
  },
}));
