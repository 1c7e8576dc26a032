import { useEffect } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { api } from '../../../api/api';
import { useProfile } from '../../../app/useProfile';
import { countDaysUntil } from '../../../lib/dates';
import { storePictures } from '../../../offline/pictures';
import { useSavedQuery } from '../../../offline/useSavedQuery';

/** The media objects that a job needs offline. The user's own photos are in the queue's files. */
function listPictures({ job, work }, installations, userId) {
  const { mockup, photos = [] } =
    installations.find(({ propertyId }) => propertyId === job.propertyId) ?? {};
  const crewPhotos = work.photos.filter((photo) => photo.userId !== userId);
  return [
    job.property?.coverPhoto,
    mockup,
    ...photos,
    ...crewPhotos.map(({ media }) => media),
  ].filter(Boolean);
}

/** After each response, whose signed URLs are fresh, stores the pictures up to tomorrow's jobs. */
export function useStoredPictures() {
  const adapters = useAdapters();
  const { user, company } = useProfile();
  const { data: schedule, fulfilledTimeStamp } = api.endpoints.getCrewSchedule.useQueryState();
  // This subscription also stores the installation records before any job is opened.
  const { currentData: installations } = useSavedQuery(api.endpoints.getCrewInstallations);

  useEffect(() => {
    if (!schedule) return;
    const pictures = schedule.items
      .filter(({ job }) => !job.start || countDaysUntil(job.start, company.timeZone) <= 1)
      .flatMap((item) => listPictures(item, installations?.items ?? [], user.id));
    storePictures(pictures, adapters);
  }, [adapters, company.timeZone, fulfilledTimeStamp, installations, schedule, user.id]);
}
