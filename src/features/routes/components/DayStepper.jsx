import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { createThemedStyles, IconButton, Text, Touchable } from '../../../design-system';
import { DateSheet } from '../../../forms/DateField';
import { addCalendarDays, formatDate, getToday } from '../../../lib/dates';

export function DayStepper({ date, onChange }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekday = date === getToday(timeZone) ? 'Today' : formatDate(date, timeZone, 'EEEE');
  const label = `${weekday}, ${formatDate(date, timeZone, 'MMM d')}`;
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        variant="plain"
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <Touchable
        aria-label={`Day, ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.day}
      >
        <Text variant="subheading" numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        variant="plain"
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
      <DateSheet
        title="Day"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={date}
        onChange={onChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: {
    flexDirection: 'row',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
