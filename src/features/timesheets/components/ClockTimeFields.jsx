import { useController } from 'react-hook-form';
import { DateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { FormTimeField } from '../../../forms/TimeField';

const DATE_PATTERN = 'MMM d';

/** The end day follows the start day while the two are equal. */
export function ClockTimeFields({ control }) {
  const { field: startDate } = useController({ control, name: 'clockInDate' });
  const { field: endDate } = useController({ control, name: 'clockOutDate' });

  function changeStartDate(date) {
    if (endDate.value === startDate.value) endDate.onChange(date);
    startDate.onChange(date);
  }

  return (
    <>
      <FieldRow>
        <DateField
          value={startDate.value}
          onChange={changeStartDate}
          label="Start day"
          pattern={DATE_PATTERN}
        />
        <FormTimeField control={control} name="clockIn" label="Clock-in" />
      </FieldRow>
      <FieldRow>
        <DateField
          value={endDate.value}
          onChange={endDate.onChange}
          label="End day"
          pattern={DATE_PATTERN}
        />
        <FormTimeField control={control} name="clockOut" label="Clock-out" />
      </FieldRow>
    </>
  );
}
