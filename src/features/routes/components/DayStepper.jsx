import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { PeriodStepper, Text, Touchable } from '../../../design-system';
import { DateSheet } from '../../../forms/DateField';
import { addCalendarDays } from '../../../lib/dates';
import { formatDayTitle } from '../../jobs/jobTimes';

export function DayStepper({ date, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatDayTitle(date, useTimeZone());
  return (
    <PeriodStepper unit="day" onStep={(dayCount) => onChange(addCalendarDays(date, dayCount))}>
      <Touchable
        aria-label={`Day, ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.day}
      >
        <Text variant="subheading" numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
      <DateSheet
        title="Day"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={date}
        onChange={onChange}
      />
    </PeriodStepper>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
