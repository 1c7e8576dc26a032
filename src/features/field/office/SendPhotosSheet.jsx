import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { showErrorToast } from '../../../api/showErrorToast';
import { Badge, Button, Sheet } from '../../../design-system';
import { PhotoGrid } from '../components/PhotoGrid';
import { usePhotoSharing } from './usePhotoSharing';

// The most attachments that one message holds.
const MAX_PHOTO_COUNT = 20;

/** Shares the chosen photos in the portal, then calls `onSend(attachments)`. */
export function SendPhotosSheet({ job, work, isOpen, onSend, onClose }) {
  const { photos, sharePhotos } = usePhotoSharing(job, work);
  const [excludedIds, setExcludedIds] = useState([]);
  const [isSending, setIsSending] = useState(false);
  const selected = photos.filter(({ id }) => !excludedIds.includes(id)).slice(0, MAX_PHOTO_COUNT);

  function togglePhoto({ id }) {
    setExcludedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  async function sendPhotos() {
    setIsSending(true);
    try {
      await sharePhotos(selected.map(({ id }) => id));
      await onSend(selected.map(({ key }) => ({ type: 'photo', refId: key })));
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
    setIsSending(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Send photos"
      subtitle="Tap a photo to leave it out."
      footer={
        <Button
          label={selected.length === 1 ? 'Send 1 photo' : `Send ${selected.length} photos`}
          disabled={selected.length === 0}
          loading={isSending}
          onPress={sendPhotos}
        />
      }
    >
      <PhotoGrid
        photos={photos}
        getTileProps={(photo) => ({
          role: 'checkbox',
          'aria-checked': selected.includes(photo),
          onPress: () => togglePhoto(photo),
        })}
        renderBadge={(photo) =>
          selected.includes(photo) ? (
            <Badge label="Included" tone="primary" icon={Check} />
          ) : (
            <Badge label="Left out" />
          )
        }
      />
    </Sheet>
  );
}
