import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RouteMarker } from '../../../adapters/RouteMarker';
import { useTimeZone } from '../../../app/useProfile';
import { createThemedStyles, IconButton, Text, useTheme } from '../../../design-system';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { getDropIndex, getRowShift } from '../stopOrder';

const SLIDE_DURATION_MS = 160;

/**
 * One of `rowCount` rows, positioned by its `index` inside the list. `drag` is a shared value that
 * holds `{ fromIndex, offset }` while a row is dragged, and otherwise null.
 */
export function SortableStopRow({ stop, index, rowCount, rowHeight, drag, onMove }) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const timeZone = useTimeZone();

  function drop(dropIndex) {
    onMove(index, dropIndex);
    drag.set(null);
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => drag.set({ fromIndex: index, offset: translationY }))
    .onEnd(({ translationY }, isSuccessful) => {
      const offset = isSuccessful ? translationY : 0;
      scheduleOnRN(drop, getDropIndex({ fromIndex: index, offset }, rowHeight, rowCount));
    });

  const positionStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (current?.fromIndex === index) {
      const offset = index * rowHeight + current.offset;
      const translateY = Math.min(Math.max(offset, 0), (rowCount - 1) * rowHeight);
      return { zIndex: 1, borderColor: colors.primary, transform: [{ translateY }] };
    }
    const shift = current
      ? getRowShift(index, current.fromIndex, getDropIndex(current, rowHeight, rowCount))
      : 0;
    const translateY = withTiming((index + shift) * rowHeight, { duration: SLIDE_DURATION_MS });
    return { zIndex: 0, borderColor: colors.border, transform: [{ translateY }] };
  });

  return (
    <Animated.View style={[styles.row, { height: rowHeight - spacing.sm }, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID={`drag-handle-${index}`} style={styles.handle}>
          <GripVertical size={18} color={colors.textTertiary} />
          <RouteMarker number={index + 1} />
        </View>
      </GestureDetector>
      <View style={styles.body}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {stop.clientName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatTimeWindow({ start: stop.windowStart, end: stop.windowEnd }, timeZone)}
        </Text>
      </View>
      <IconButton
        icon={ChevronUp}
        label={`Move ${stop.clientName} earlier`}
        variant="plain"
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={ChevronDown}
        label={`Move ${stop.clientName} later`}
        variant="plain"
        disabled={index === rowCount - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
  body: { flex: 1 },
}));
