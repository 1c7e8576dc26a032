import { useEffect } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { api } from '../../../api/api';
import { useProfile } from '../../../app/useProfile';
import { countDaysUntil } from '../../../lib/dates';
import { storePictures } from '../../../offline/pictures';

/** The media objects that a job needs offline. The user's own photos are in the queue's files. */
function listPictures({ job, work }, userId) {
  const crewPhotos = work.photos.filter((photo) => photo.userId !== userId);
  return [job.property?.coverPhoto, ...crewPhotos.map(({ media }) => media)].filter(Boolean);
}

/** After each response, whose signed URLs are fresh, stores the pictures up to tomorrow's jobs. */
export function useStoredPictures() {
  const adapters = useAdapters();
  const { user, company } = useProfile();
  const { data: schedule, fulfilledTimeStamp } = api.endpoints.getCrewSchedule.useQueryState();

  useEffect(() => {
    if (!schedule) return;
    const pictures = schedule.items
      .filter(({ job }) => !job.start || countDaysUntil(job.start, company.timeZone) <= 1)
      .flatMap((item) => listPictures(item, user.id));
    storePictures(pictures, adapters);
  }, [adapters, company.timeZone, fulfilledTimeStamp, schedule, user.id]);
}
