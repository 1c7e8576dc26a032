import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useListTimeZonesQuery } from '../../../api/api';
import { FormSelectField } from '../../../design-system';
import { describeTimeZone, searchTimeZones } from '../timeZones';

export function TimeZoneField({ control, editable }) {
  const [search, setSearch] = useState('');
  const timeZone = useWatch({ control, name: 'timeZone' });
  const { data, error, isLoading, refetch } = useListTimeZonesQuery(undefined, { skip: !editable });

  return (
    <FormSelectField
      control={control}
      name="timeZone"
      label="Time zone"
      hint="Schedules and due dates follow it on every phone."
      disabled={!editable}
      options={searchTimeZones(data?.names ?? [], search)}
      valueLabel={describeTimeZone(timeZone).label}
      sheetProps={{
        subtitle: 'Search for a city to find others.',
        onSearch: setSearch,
        isLoading,
        error,
        onRetry: refetch,
      }}
    />
  );
}
