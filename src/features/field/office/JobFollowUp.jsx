import { useGetJobWorkQuery } from '../../../api/api';
import { CompletionNotice } from './CompletionNotice';
import { FollowUpOffers } from './FollowUpOffers';

/** The outcome of a job and what to send next. JobWork reports a failure of their shared query. */
export function JobFollowUp({ job }) {
  const { currentData: work } = useGetJobWorkQuery({ id: job.id });
  if (!work) return null;
  return (
    <>
      <CompletionNotice work={work} />
      {job.status === 'done' && <FollowUpOffers job={job} work={work} />}
    </>
  );
}
