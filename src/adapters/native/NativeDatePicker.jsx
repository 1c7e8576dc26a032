import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { PickerField, useTheme } from '../../design-system';
import { formatDate } from '../../lib/dates';

function InlineCalendar(pickerProps) {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      display="inline"
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      style={styles.calendar}
    />
  );
}

/** Android's calendar is a dialog. It opens on mount, and the field behind it opens it again. */
function DialogCalendar({ valueLabel, onValueChange, ...pickerProps }) {
  const [isOpen, setIsOpen] = useState(true);

  function handleValueChange(event, date) {
    setIsOpen(false);
    onValueChange(event, date);
  }

  return (
    <>
      <PickerField
        label="Date"
        valueLabel={valueLabel}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onValueChange={handleValueChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function NativeDatePicker({ value, onChange, minimumDate }) {
  const [today] = useState(() => new Date());
  // parseISO and format both use the device's zone, so the calendar date never shifts.
  const pickerProps = {
    mode: 'date',
    value: value ? parseISO(value) : today,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    onValueChange: (_event, date) => onChange(format(date, 'yyyy-MM-dd')),
  };
  return Platform.OS === 'ios' ? (
    <InlineCalendar {...pickerProps} />
  ) : (
    <DialogCalendar {...pickerProps} valueLabel={value && formatDate(value)} />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
