import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { createThemedStyles, Text } from '../../../design-system';
import { getMinuteOfDay, toCalendarDate } from '../../../lib/dates';
import { formatTimeOfDay } from '../../../lib/timeOfDay';
import { useNow } from '../../field/hooks/useNow';
import { getBlockFrame, getMinuteOffset, GUTTER_WIDTH } from './layout';

function listHours({ startHour, endHour }) {
  return Array.from({ length: endHour - startHour }, (_, index) => startHour + index);
}

export function HourLabels({ grid }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.gutter}>
      {listHours(grid).map((hour) => (
        <Text
          key={hour}
          variant="caption"
          color="textTertiary"
          align="right"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={{ height: grid.hourHeight }}
        >
          {formatTimeOfDay(hour * 60)
            .replace(':00 ', '')
            .toLowerCase()}
        </Text>
      ))}
    </View>
  );
}

export function GridLines({ grid }) {
  const styles = useStyles();
  return (
    <>
      {listHours(grid).map((hour) => (
        <View key={hour} style={[styles.hourLine, { top: getMinuteOffset(grid, hour * 60) }]} />
      ))}
      {grid.dates.map((date, index) => (
        <View key={date} style={[styles.dayLine, { left: index * grid.dayWidth }]} />
      ))}
    </>
  );
}

export function NowLine({ grid }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const now = useNow();
  const dayIndex = grid.dates.indexOf(toCalendarDate(now, timeZone));
  const top = getMinuteOffset(grid, getMinuteOfDay(now, timeZone));
  if (dayIndex === -1 || top < 0 || top > grid.height) return null;
  return (
    <View
      role="img"
      aria-label="Current time"
      style={[styles.nowLine, { top, left: dayIndex * grid.dayWidth, width: grid.dayWidth }]}
    >
      <View style={styles.nowDot} />
    </View>
  );
}

/** Where the dragged `job` will be after the drop. */
export function DropPreview({ grid, job }) {
  const styles = useStyles();
  const frame = getBlockFrame(grid, { job, dayIndex: grid.dates.indexOf(job.date) });
  return (
    <View style={[styles.dropPreview, frame]}>
      <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1}>
        {formatTimeOfDay(job.startMinute)}
      </Text>
      <Text variant="caption" color="onFill" numberOfLines={1} maxFontSizeMultiplier={1}>
        {job.clientName}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  gutter: { width: GUTTER_WIDTH, paddingRight: 6, marginTop: -9 },
  hourLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  dayLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.divider },
  nowLine: {
    position: 'absolute',
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.danger },
  dropPreview: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
}));
