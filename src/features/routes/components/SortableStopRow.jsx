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

/** One of `rowCount` rows, positioned by its `index`. `drag` is the result of `useStopDrag`. */
export function SortableStopRow({ stop, index, rowCount, rowHeight, drag, onMove }) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const timeZone = useTimeZone();
  const { motion, scrollDistance, edgeScroll } = drag;
  const { startDrag, trackDrag, endDrag } = edgeScroll;

  function drop(translationY, isDropped) {
    const offset = isDropped ? translationY + scrollDistance.get() : 0;
    endDrag();
    onMove(index, getDropIndex({ fromIndex: index, offset }, rowHeight, rowCount));
    motion.set(null);
    scrollDistance.set(0);
  }

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onStart(() => scheduleOnRN(startDrag))
    .onUpdate(({ absoluteY, translationY }) => {
      motion.set({ fromIndex: index, translationY });
      scheduleOnRN(trackDrag, { absoluteY, translationY });
    })
    .onEnd(({ translationY }, isDropped) => scheduleOnRN(drop, translationY, isDropped));

  const positionStyle = useAnimatedStyle(() => {
    const { fromIndex = null, translationY = 0 } = motion.get() ?? {};
    const offset = translationY + scrollDistance.get();
    if (fromIndex === index) {
      const maxTop = (rowCount - 1) * rowHeight;
      const translateY = Math.min(Math.max(index * rowHeight + offset, 0), maxTop);
      return { zIndex: 1, borderColor: colors.primary, transform: [{ translateY }] };
    }
    const shift =
      fromIndex === null
        ? 0
        : getRowShift(index, fromIndex, getDropIndex({ fromIndex, offset }, rowHeight, rowCount));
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
