import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { MenuGroup, MenuRow, Photo, Section } from '../../../design-system';
import { getQueuedPhotoPath } from '../../../offline/createQueue';
import { useFileUri, usePictureUri } from '../../../offline/pictures';
import { SyncBadge } from '../../../offline/SyncBadge';
import { AddPhotoSheet } from '../components/AddPhotoSheet';
import { PhotoGrid } from '../components/PhotoGrid';

const EMPTY_HINTS = {
  install: 'Add the finished house, the timer and the outlet.',
  takedown: 'Add the cleared house, and any damage that you find.',
  service: 'Add the problem and the repair.',
};

/** Prefers the queue's copy, which stays on the device for a while after it is sent. */
function JobPhoto({ photo, isThumbnail, ...props }) {
  const queuedUri = useFileUri(getQueuedPhotoPath(photo.id));
  const serverUri = usePictureUri(photo.media, isThumbnail ? 'thumbnailUrl' : 'url');
  return (
    <Photo uri={queuedUri === null ? serverUri : queuedUri} fallbackIcon={Camera} {...props} />
  );
}

export function PhotosSection({ job, work: { photos } }) {
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add another', onPress: () => setIsAdding(true) };
  return (
    <Section title="Photos" action={photos.length > 0 ? addAction : undefined}>
      {photos.length === 0 ? (
        <MenuGroup>
          <MenuRow
            icon={Camera}
            title="No photos yet"
            subtitle={EMPTY_HINTS[job.type]}
            onPress={addAction.onPress}
          />
        </MenuGroup>
      ) : (
        <PhotoGrid
          photos={photos.map((photo) => ({ ...photo, key: photo.id }))}
          PhotoComponent={JobPhoto}
          renderBadge={(photo) => <SyncBadge status={photo.syncStatus} />}
        />
      )}
      <AddPhotoSheet job={job} isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </Section>
  );
}
