import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { showErrorToast } from '../../../api/showErrorToast';
import { Badge, Section } from '../../../design-system';
import { PhotoGrid } from '../components/PhotoGrid';
import { usePhotoSharing } from './usePhotoSharing';

export function CrewPhotos({ job, work }) {
  const { photos, sharePhotos, hidePhoto } = usePhotoSharing(job, work);
  if (photos.length === 0) return null;

  function getActions({ id, sharedAt }) {
    const hide = () => hidePhoto(id).catch(showErrorToast);
    const share = () => sharePhotos([id]).catch(showErrorToast);
    return sharedAt
      ? [{ label: 'Remove from portal', icon: EyeOff, onPress: hide }]
      : [{ label: 'Show in portal', icon: Eye, onPress: share }];
  }

  return (
    <Section title="Crew photos">
      <PhotoGrid
        photos={photos}
        getActions={getActions}
        renderBadge={({ sharedAt }) =>
          sharedAt && <Badge label="Shared" tone="success" icon={Eye} />
        }
      />
    </Section>
  );
}
