import { useGetJobWorkQuery } from '../../../api/api';
import { ErrorView } from '../../../design-system';
import { HoursSection } from '../sections/HoursSection';
import { NotesSection } from '../sections/NotesSection';
import { CrewPhotos } from './CrewPhotos';
import { PinProposal } from './PinProposal';

/** What the crew recorded, on the office's Job screen. It is empty until work has begun. */
export function JobWork({ job }) {
  const { currentData: work, error, refetch } = useGetJobWorkQuery({ id: job.id });
  if (!work) {
    return error ? (
      <ErrorView compact title="Couldn't load the crew's work" error={error} onRetry={refetch} />
    ) : null;
  }

  return (
    <>
      <PinProposal job={job} work={work} />
      <CrewPhotos job={job} work={work} />
      <NotesSection work={work} />
      <HoursSection work={work} />
    </>
  );
}
