import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Button, Platform } from 'react-native';

/** An inline calendar on iOS. Android has only a dialog, which opens with the sheet. */
export function NativeDatePicker({ value, onChange, minimumDate }) {
  const [isOpen, setIsOpen] = useState(true);
  const [today] = useState(() => new Date());

  function handleValueChange(_event, date) {
    setIsOpen(Platform.OS === 'ios');
    onChange(format(date, 'yyyy-MM-dd'));
  }

  if (!isOpen) {
    return <Button title="Open calendar" onPress={() => setIsOpen(true)} />;
  }
  // parseISO and format both use the device's zone, so the calendar date never shifts.
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value ? parseISO(value) : today}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onValueChange={handleValueChange}
      onDismiss={() => setIsOpen(false)}
    />
  );
}
