import { View } from 'react-native';
import { Avatar, createThemedStyles, Text } from '../../../design-system';
import { RecordBadges } from './RecordBadges';

/** A row of a MenuGroup: who made `record`, `timeLabel`, an optional `value` and `text`. */
export function RecordRow({ record, timeLabel, value, text }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Avatar name={record.user.name} size={36} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.body}>
            {record.user.name}
          </Text>
          {Boolean(value) && (
            <Text variant="bodyStrong" tabular>
              {value}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary">
          {timeLabel}
        </Text>
        {Boolean(text) && <Text style={styles.text}>{text}</Text>}
        <RecordBadges record={record} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  text: { marginTop: spacing.xs },
}));
