import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { useTimeZone } from '../../../app/useProfile';
import { FormSelectField } from '../../../design-system';
import { formatJobStart } from '../../jobs/jobTimes';
import { JOB_TYPES } from '../../jobs/jobTypes';

/** Hidden for a client who has no jobs. */
export function JobField({ control }) {
  const timeZone = useTimeZone();
  const clientId = useWatch({ control, name: 'clientId' });
  const { currentData } = useFullList(api.endpoints.listJobs, clientId ? { clientId } : skipToken);
  if (!currentData?.items.length) return null;

  const jobOptions = currentData.items.map((job) => ({
    value: job.id,
    label: `${JOB_TYPES[job.type].label} · ${job.start ? formatJobStart(job, timeZone) : 'Unscheduled'}`,
    description: job.property?.address,
    icon: JOB_TYPES[job.type].icon,
  }));

  return (
    <FormSelectField
      control={control}
      name="jobId"
      label="Job"
      optional
      options={[{ value: null, label: 'None' }, ...jobOptions]}
    />
  );
}
