import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { formatRelativeDate, formatTime } from '../../../lib/dates';
import { formatMovementQty, listReviewReasons, MOVEMENT_KINDS } from '../movementKinds';

/** `children` are actions below the movement, for a card without `onPress`. */
export function MovementCard({ movement, hasItemName = true, onPress, children }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const { icon, tone, describe } = MOVEMENT_KINDS[movement.kind];
  const { at, user, item, note } = movement;

  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.body}>
          <View style={styles.row}>
            <Text variant="bodyStrong" style={styles.body}>
              {hasItemName ? item.name : describe(movement)}
            </Text>
            <Text variant="bodyStrong" tabular>
              {formatMovementQty(movement)}
            </Text>
          </View>
          {hasItemName && (
            <Text variant="footnote" color="textSecondary">
              {describe(movement)}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {`${formatRelativeDate(at, timeZone)}, ${formatTime(at, timeZone)} · ${user.name}`}
          </Text>
          {Boolean(note) && (
            <Text variant="footnote" style={styles.remark}>
              {note}
            </Text>
          )}
          {listReviewReasons(movement).map((reason) => (
            <Text key={reason} variant="label" color="warning" style={styles.remark}>
              {reason}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1 },
  remark: { marginTop: spacing.xs },
}));
