import { useController, useWatch } from 'react-hook-form';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { useTimeZone } from '../../../app/useProfile';
import { Avatar, FormSelectField, SelectField } from '../../../design-system';
import { addCalendarDays } from '../../../lib/dates';
import { DAYS_PER_WEEK } from '../../calendar/weeks';
import { formatJobTitle } from '../../jobs/jobText';
import { formatJobStart } from '../../jobs/jobTimes';
import { JOB_TYPES } from '../../jobs/jobTypes';

function getSheetProps({ isFetching, error, refetch }) {
  return { isLoading: isFetching, error, onRetry: refetch };
}

export function PersonField({ control }) {
  const query = useFullList(api.endpoints.listUsers);
  const options = (query.data?.items ?? []).map(({ id, name, active }) => ({
    value: id,
    label: name,
    description: active ? undefined : 'Deactivated',
    leading: <Avatar name={name} size={36} />,
  }));

  return (
    <FormSelectField
      control={control}
      name="userId"
      label="Person"
      placeholder="Choose who worked"
      options={options}
      sheetProps={getSheetProps(query)}
    />
  );
}

/** The form holds the whole job, so that it keeps its label when the day, and the list, changes. */
export function WorkedJobField({ control }) {
  const timeZone = useTimeZone();
  const { field, fieldState } = useController({ control, name: 'job' });
  const date = useWatch({ control, name: 'clockInDate' });
  const query = useFullList(api.endpoints.listJobs, {
    fromDate: addCalendarDays(date, -DAYS_PER_WEEK),
    toDate: addCalendarDays(date, DAYS_PER_WEEK),
  });
  const jobs = query.currentData?.items ?? [];
  const options = jobs.map((job) => ({
    value: job.id,
    label: formatJobTitle(job),
    description: formatJobStart(job, timeZone),
    icon: JOB_TYPES[job.type].icon,
  }));

  return (
    <SelectField
      label="Job"
      placeholder="Choose a job"
      searchable
      options={options}
      value={field.value?.id}
      valueLabel={field.value && formatJobTitle(field.value)}
      error={fieldState.error?.message}
      onChange={(jobId) => field.onChange(jobs.find(({ id }) => id === jobId))}
      sheetProps={{ ...getSheetProps(query), emptyMessage: 'No jobs within a week of that day' }}
    />
  );
}
