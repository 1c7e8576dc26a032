import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateJobMutation } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { Button, Sheet, showToast } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { useBookingConfirmation } from '../hooks/useBookingConfirmation';
import { formatJobTitle } from '../jobText';
import { describeClientDates, formatJobStart } from '../jobTimes';
import { bookingSchema, createJobFormValues, toBookingBody, toBookingValues } from '../schemas';
import { BookingFields } from './BookingFields';

/** Schedules or reschedules `job`. It is open while `job` is not null. */
export function BookingSheet({ job, onClose }) {
  const timeZone = useTimeZone();
  const confirmBooking = useBookingConfirmation();
  const [updateJob] = useUpdateJobMutation();
  const form = useForm({
    defaultValues: createJobFormValues({}),
    resolver: yupResolver(bookingSchema),
  });

  // A live update of the job must not overwrite the input, so only a new id resets the form.
  const resetForm = useEffectEvent(() => job && form.reset(toBookingValues(job, timeZone)));
  useEffect(() => {
    resetForm();
  }, [job?.id]);

  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const body = toBookingBody(values);
    if (!(await confirmBooking({ ...job, ...body }))) return;
    const savedJob = await updateJob({ id: job.id, body }).unwrap();
    showToast({ tone: 'success', message: `Booked for ${formatJobStart(savedJob, timeZone)}` });
    onClose();
  });

  return (
    <Sheet
      isOpen={job !== null}
      onClose={onClose}
      title={job?.start ? 'Reschedule' : 'Schedule'}
      subtitle={job && formatJobTitle(job)}
      footer={
        <>
          <SubmitErrorNotice error={submitError} onRetry={submit} />
          <Button label="Save booking" loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {job && (
        <BookingFields
          form={form}
          job={job}
          type={job.type}
          dateProps={{ hint: describeClientDates(job) }}
        />
      )}
    </Sheet>
  );
}
