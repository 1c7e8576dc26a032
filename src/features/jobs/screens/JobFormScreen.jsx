import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { useCreateJobMutation, useGetJobQuery, useUpdateJobMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import {
  ChipGroup,
  Field,
  FormContent,
  FormSkeleton,
  FormTextField,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../design-system';
import { FormDateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { SaveFooter } from '../../clients/components/SaveFooter';
import { BookingFields } from '../components/BookingFields';
import { JobSiteFields } from '../components/JobSiteFields';
import { useBookingConfirmation } from '../hooks/useBookingConfirmation';
import { JOB_TYPE_OPTIONS } from '../jobTypes';
import { createJobFormValues, jobSchema, toJobBody, toJobFormValues } from '../schemas';

const CLIENT_DATE_PROPS = { pattern: 'MMM d', clearLabel: 'Any day' };
const BOOKING_FIELDS = ['type', 'date', 'startMinute', 'endMinute', 'durationMinutes', 'crewId'];

function JobForm({ job, params, navigation }) {
  const timeZone = useTimeZone();
  const confirmBooking = useBookingConfirmation();
  const [createJob] = useCreateJobMutation();
  const [updateJob] = useUpdateJobMutation();
  const form = useForm({
    defaultValues: job ? toJobFormValues(job, timeZone) : createJobFormValues(params),
    resolver: yupResolver(jobSchema),
  });
  const {
    control,
    formState: { isDirty, dirtyFields },
  } = form;
  const { field: type } = useController({ control, name: 'type' });
  const { allowLeaving } = useDiscardConfirmation(isDirty);
  const isDone = job?.status === 'done';

  async function saveJob(values) {
    const body = isDone ? { notes: values.notes, version: values.version } : toJobBody(values);
    const hasNewBooking = !job || BOOKING_FIELDS.some((name) => dirtyFields[name]);
    if (hasNewBooking && !(await confirmBooking({ id: job?.id, ...body }))) return;
    await (job ? updateJob({ id: job.id, body }) : createJob({ body })).unwrap();
    showToast({
      tone: 'success',
      message: job || body.start ? 'Job saved' : 'Added to Unscheduled',
    });
    allowLeaving();
    navigation.goBack();
  }

  const submission = useSubmit(form, saveJob);

  return (
    <>
      <FormContent>
        {!isDone && (
          <>
            <JobSiteFields control={control} canChangeClient={!job} />
            <Field label="Type">
              <ChipGroup
                label="Type"
                options={JOB_TYPE_OPTIONS}
                value={type.value}
                onChange={type.onChange}
              />
            </Field>
            <BookingFields
              form={form}
              job={job}
              type={type.value}
              dateProps={{ clearLabel: 'Not scheduled yet' }}
            />
            <FieldRow>
              <FormDateField
                control={control}
                name="earliestDate"
                label="Client's earliest"
                {...CLIENT_DATE_PROPS}
              />
              <FormDateField
                control={control}
                name="latestDate"
                label="Client's latest"
                {...CLIENT_DATE_PROPS}
              />
            </FieldRow>
          </>
        )}
        <FormTextField
          control={control}
          name="notes"
          label="Notes for the crew"
          placeholder="Gate code, outlets, ladders…"
          optional
          multiline
        />
      </FormContent>
      <SaveFooter
        label="Save job"
        form={form}
        submission={submission}
        latestVersion={job?.version}
      />
    </>
  );
}

export function JobFormScreen({ navigation, route }) {
  const { jobId, ...params } = route.params ?? {};
  const query = useGetJobQuery({ id: jobId }, { skip: !jobId });

  return (
    <Screen>
      <ScreenHeader
        title={jobId ? 'Edit job' : 'New job'}
        subtitle={query.currentData?.client.name}
        onBack={navigation.goBack}
      />
      {jobId ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {(job) => <JobForm job={job} navigation={navigation} />}
        </QueryView>
      ) : (
        <JobForm params={params} navigation={navigation} />
      )}
    </Screen>
  );
}
