import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { createThemedStyles, Text, useTheme } from '../../../design-system';
import { formatTime } from '../../../lib/dates';
import { formatDuration } from '../../../lib/timeOfDay';
import { useNow } from '../hooks/useNow';
import { countMinutes, findRunningEntry } from '../timeEntries';

/** The time since the user clocked in. Renders nothing while they are off the clock. */
export function RunningClock({ work }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const now = useNow();
  const entry = findRunningEntry(work, now);
  if (!entry) return null;

  return (
    <View style={styles.bar}>
      <Timer size={20} color={colors.success} />
      <Text variant="bodyStrong" color="success" style={styles.label}>
        {`Clocked in at ${formatTime(entry.clockIn, timeZone)}`}
      </Text>
      <Text variant="subheading" color="success" tabular>
        {formatDuration(countMinutes(entry.clockIn, now))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tones.success.border,
    backgroundColor: tones.success.tint,
  },
  label: { flex: 1 },
}));
