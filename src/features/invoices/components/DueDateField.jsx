import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTimeZone } from '../../../app/useProfile';
import { PickerField } from '../../../design-system';
import { DateSheet } from '../../../forms/DateField';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';

function formatDefaultTerms(dayCount, isFromEstimate) {
  const startEvent = isFromEstimate ? 'the install is done' : 'it is sent';
  if (dayCount === 0) return `On the day ${startEvent}`;
  return `${formatCount(dayCount, 'day')} after ${startEvent}`;
}

/** Without a date, the server sets one `defaultDayCount` days after sending or after the install. */
export function DueDateField({ control, defaultDayCount, isRequired, isFromEstimate }) {
  const timeZone = useTimeZone();
  const { field, fieldState } = useController({ control, name: 'dueDate' });
  const [isOpen, setIsOpen] = useState(false);
  const defaultTerms = formatDefaultTerms(defaultDayCount, isFromEstimate);

  return (
    <>
      <PickerField
        label="Due date"
        icon={Calendar}
        valueLabel={field.value ? formatDate(field.value, timeZone) : defaultTerms}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        title="Due date"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={field.value}
        onChange={field.onChange}
        clearLabel={isRequired ? undefined : defaultTerms}
      />
    </>
  );
}
