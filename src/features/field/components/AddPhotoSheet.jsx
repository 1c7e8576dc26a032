import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast } from '../../../design-system';
import { useQueue } from '../../../offline/QueueProvider';
import { PhotoSourceSheet } from '../../properties/components/PhotoSourceSheet';

/** Asks for the camera or the library, and queues the photo for `job`. */
export function AddPhotoSheet({ job, isOpen, onClose }) {
  const { photos } = useAdapters();
  const queue = useQueue();

  async function addPhoto(source) {
    try {
      const photo = await photos.pickPhoto({ source });
      if (!photo) return;
      await queue.enqueue('addPhoto', { job, photo });
      showToast({ tone: 'success', message: 'Photo added' });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return <PhotoSourceSheet isOpen={isOpen} onClose={onClose} onSelect={addPhoto} />;
}
