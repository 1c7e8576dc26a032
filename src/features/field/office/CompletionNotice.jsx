import { useTimeZone } from '../../../app/useProfile';
import { Notice } from '../../../design-system';
import { formatRecordTime } from '../timeEntries';

/** Who marked the job done, and whether any work arrived after the office changed the job. */
export function CompletionNotice({ work: { completions, timeEntries, photos, notes } }) {
  const timeZone = useTimeZone();
  const [completion] = completions;
  const records = [...completions, ...timeEntries, ...photos, ...notes];
  const jobChange = records.find((record) => record.jobChange)?.jobChange;

  return (
    <>
      {completion && (
        <Notice
          tone="success"
          title={`${completion.user.name} marked this done`}
          message={formatRecordTime(completion.recordedAt, timeZone)}
        />
      )}
      {jobChange && (
        <Notice
          tone="warning"
          title={`Work came in after this job was ${jobChange}`}
          message="The crew may not have had signal. Everything they recorded is kept here."
        />
      )}
    </>
  );
}
