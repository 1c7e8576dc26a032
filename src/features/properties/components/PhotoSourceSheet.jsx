import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ActionSheet } from '../../../design-system';

/** Closes, then calls `onSelect('camera' | 'library')`: the `source` of `usePhotoUpload`. */
export function PhotoSourceSheet({ isOpen, onClose, onSelect, title = 'Add a photo' }) {
  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      actions={[
        { label: 'Take a photo', icon: Camera, onPress: () => onSelect('camera') },
        { label: 'Choose from library', icon: Images, onPress: () => onSelect('library') },
      ]}
    />
  );
}
