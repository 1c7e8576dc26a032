import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSuggestJobDurationQuery } from '../../../api/api';
import { FormDateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { FormTimeField } from '../../../forms/TimeField';
import { formatDuration } from '../../../lib/timeOfDay';
import { CrewSelectField } from '../../crews/components/CrewSelectField';
import { useCrews } from '../../crews/useCrews';
import { useFreeStartMinute } from '../hooks/useFreeStartMinute';
import { resizeWindow } from '../schemas';
import { DurationField } from './DurationField';

function describeSuggestion(suggestion) {
  if (!suggestion?.footage) return undefined;
  return `Suggested: ${formatDuration(suggestion.durationMinutes)} for ${suggestion.footage} ft`;
}

/** The day, window, crew and duration. `job` is undefined for a new one. */
export function BookingFields({ form, job, type, dateProps }) {
  const { control } = form;
  const [date, crewId, durationMinutes] = useWatch({
    control,
    name: ['date', 'crewId', 'durationMinutes'],
  });
  // The duration follows the job type and the crew's size until it is booked or set by hand.
  const [followsSuggestion, setFollowsSuggestion] = useState(
    !job || Boolean(!job.start && job.footage),
  );
  const { currentData: suggestion } = useSuggestJobDurationQuery({ type, crewId, jobId: job?.id });

  // The start follows the crew's first free time until it is booked or set by hand.
  const [followsFreeStart, setFollowsFreeStart] = useState(!job?.start);
  const freeStartMinute = useFreeStartMinute({ jobId: job?.id, date, crewId, durationMinutes });

  function setDuration(minutes, options) {
    form.setValue('endMinute', resizeWindow(form.getValues(), minutes), options);
    form.setValue('durationMinutes', minutes, options);
  }

  function changeDuration(minutes) {
    setFollowsSuggestion(false);
    setDuration(minutes, { shouldDirty: true });
  }

  function moveWindow(nextStartMinute, options) {
    const { startMinute, endMinute } = form.getValues();
    form.setValue('startMinute', nextStartMinute, options);
    form.setValue('endMinute', endMinute + nextStartMinute - startMinute, options);
  }

  function changeStart(minute) {
    setFollowsFreeStart(false);
    moveWindow(minute, { shouldDirty: true });
  }

  const applySuggestion = useEffectEvent((minutes) => followsSuggestion && setDuration(minutes));
  useEffect(() => {
    if (suggestion) applySuggestion(suggestion.durationMinutes);
  }, [suggestion]);

  const applyFreeStart = useEffectEvent((minute) => followsFreeStart && moveWindow(minute));
  useEffect(() => {
    if (freeStartMinute) applyFreeStart(freeStartMinute);
  }, [freeStartMinute]);

  // A company with one crew need not choose it for a job's first booking.
  const { crews } = useCrews();
  const defaultCrewId = crews.length === 1 && date && !job?.start ? crews[0].id : null;
  const applyDefaultCrew = useEffectEvent(() => !crewId && form.setValue('crewId', defaultCrewId));
  useEffect(() => {
    if (defaultCrewId) applyDefaultCrew();
  }, [defaultCrewId]);

  return (
    <>
      <FormDateField control={control} name="date" label="Day" {...dateProps} />
      {Boolean(date) && (
        <FieldRow>
          <FormTimeField control={control} name="startMinute" label="From" onChange={changeStart} />
          <FormTimeField control={control} name="endMinute" label="Until" />
        </FieldRow>
      )}
      <CrewSelectField
        nullLabel="No crew yet"
        value={crewId}
        onChange={(value) => form.setValue('crewId', value, { shouldDirty: true })}
      />
      <DurationField
        value={durationMinutes}
        onChange={changeDuration}
        hint={describeSuggestion(suggestion)}
      />
    </>
  );
}
