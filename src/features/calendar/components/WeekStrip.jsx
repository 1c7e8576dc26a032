import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, Text, Touchable } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { GRID_RIGHT_MARGIN, GUTTER_WIDTH } from '../grid/layout';
import { calculateDayLoad } from '../weeks';

const SWIPE_DISTANCE = 40;

function DayButton({ date, jobs, crews, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const { dotCount, isOverCapacity } = calculateDayLoad(date, jobs, crews);
  const label = [
    formatDate(date, undefined, 'EEEE, MMMM d'),
    formatCount(jobs.length, 'job'),
    isOverCapacity && 'overbooked',
  ];
  const numberColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <Text
        variant="caption"
        color={isToday ? 'primary' : 'textTertiary'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, undefined, 'EEE')}
      </Text>
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="subheading"
          color={isSelected ? 'onFill' : numberColor}
          maxFontSizeMultiplier={1.2}
          tabular
        >
          {formatDate(date, undefined, 'd')}
        </Text>
      </View>
      <View style={styles.dots}>
        {Array.from({ length: dotCount }, (_, index) => (
          <View key={index} style={[styles.dot, isOverCapacity && styles.overCapacityDot]} />
        ))}
      </View>
    </Touchable>
  );
}

/** With `headsGrid`, its days line up with the week grid's columns. A swipe changes the week. */
export function WeekStrip({
  dates,
  selectedDate,
  today,
  jobsByDate,
  crews,
  headsGrid,
  onSelect,
  onShiftWeek,
}) {
  const styles = useStyles();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onStart(({ velocityX }) => onShiftWeek(velocityX < 0 ? 1 : -1));

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={swipe}>
        <View
          role="radiogroup"
          aria-label="Day"
          style={[styles.strip, headsGrid && styles.gridHeading]}
        >
          {dates.map((date) => (
            <DayButton
              key={date}
              date={date}
              jobs={jobsByDate[date] ?? []}
              crews={crews}
              isSelected={!headsGrid && date === selectedDate}
              isToday={date === today}
              onPress={onSelect}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radii, spacing }) => ({
  frame: { borderBottomWidth: 1, borderBottomColor: colors.border },
  strip: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.sm },
  gridHeading: { paddingLeft: GUTTER_WIDTH, paddingRight: GRID_RIGHT_MARGIN },
  day: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: 6 },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primaryFill },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 7 },
  dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.primary },
  overCapacityDot: { backgroundColor: colors.danger },
}));
