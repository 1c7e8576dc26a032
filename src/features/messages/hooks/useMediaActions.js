import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';

/** Returns the ActionSheet actions that pick a file and pass it to `onAttach`. */
export function useMediaActions(onAttach) {
  const { photos } = useAdapters();

  async function attachFile(pickFile, source, attachment) {
    try {
      const file = await pickFile({ source });
      if (file) onAttach({ ...attachment, file });
    } catch (error) {
      showErrorToast(error);
    }
  }

  const attachPhoto = (source) =>
    attachFile(photos.pickPhoto, source, { type: 'photo', label: 'Photo' });
  const attachVideo = () =>
    attachFile(photos.pickVideo, 'library', { type: 'video', label: 'Video' });

  return [
    { label: 'Take a photo', icon: Camera, onPress: () => attachPhoto('camera') },
    { label: 'Choose a photo', icon: Image, onPress: () => attachPhoto('library') },
    { label: 'Choose a video', icon: Film, onPress: attachVideo },
  ];
}
