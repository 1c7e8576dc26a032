import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useEffect, useEffectEvent, useState } from 'react';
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

/**
 * Android's calendar is a dialog. It opens on mount, and the field behind it opens it again. The
 * library's component would reset the dialog's selection whenever the screen renders.
 */
function DialogCalendar({ valueLabel, ...pickerProps }) {
  function openDialog() {
    DateTimePickerAndroid.open(pickerProps);
  }

  const handleMount = useEffectEvent(openDialog);
  useEffect(() => {
    handleMount();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return <PickerField label="Date" valueLabel={valueLabel} icon={Calendar} onPress={openDialog} />;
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
