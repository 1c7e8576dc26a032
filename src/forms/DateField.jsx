import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useAdapters } from '../adapters/AdaptersContext';
import { useTimeZone } from '../app/useProfile';
import { Button, PickerField, Sheet } from '../design-system';
import { formatDate, getToday } from '../lib/dates';

/**
 * Picks a calendar date. With `clearLabel`, it has a button that calls `onChange(null)`.
 * `confirmAction` (`{ label, onPress }`) replaces Done, and the caller then closes the sheet.
 */
export function DateSheet({
  title,
  isOpen,
  onClose,
  value,
  onChange,
  minimumDate,
  clearLabel,
  confirmAction,
}) {
  const { DatePicker } = useAdapters();
  const timeZone = useTimeZone();

  function closeWith(date) {
    onChange(date);
    onClose();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          {/* Without a value, the phone's calendar shows today as selected. */}
          <Button
            label="Done"
            onPress={() => closeWith(value ?? getToday(timeZone))}
            {...confirmAction}
          />
          {clearLabel && value && (
            <Button label={clearLabel} variant="ghost" onPress={() => closeWith(null)} />
          )}
        </>
      }
    >
      <DatePicker value={value} onChange={onChange} minimumDate={minimumDate} />
    </Sheet>
  );
}

export function DateField({ label, value, onChange, minimumDate, clearLabel, pattern, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon={Calendar}
        valueLabel={value && formatDate(value, undefined, pattern ?? 'EEE, MMM d, yyyy')}
        placeholder={clearLabel ?? 'Choose a day'}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <DateSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={value}
        onChange={onChange}
        minimumDate={minimumDate}
        clearLabel={clearLabel}
      />
    </>
  );
}

export function FormDateField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
