import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo } from '../../../design-system';

export function HouseThumbnail({ property, size }) {
  const getMediaUrl = useMediaUrl();
  return (
    <Photo
      uri={getMediaUrl(property?.coverPhoto?.thumbnailUrl)}
      style={{ width: size, height: size }}
    />
  );
}
