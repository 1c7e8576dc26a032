import { useSetSharedPhotosMutation } from '../../../api/api';

/** `photos` are the job's, in the form that PhotoGrid takes. Both functions reject on failure. */
export function usePhotoSharing(job, work) {
  const [setSharedPhotos] = useSetSharedPhotosMutation();
  const photos = work.photos.map(({ id, sharedAt, media }) => ({ ...media, id, sharedAt }));
  const sharedIds = photos.filter(({ sharedAt }) => sharedAt).map(({ id }) => id);

  function saveSharedIds(sharedPhotoIds) {
    return setSharedPhotos({ id: job.id, body: { sharedPhotoIds } }).unwrap();
  }

  return {
    photos,
    sharePhotos: (photoIds) => saveSharedIds([...new Set([...sharedIds, ...photoIds])]),
    hidePhoto: (photoId) => saveSharedIds(sharedIds.filter((id) => id !== photoId)),
  };
}
