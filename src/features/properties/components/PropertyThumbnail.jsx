import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo } from '../../../design-system';

/** The square cover photo of `property`, or a house icon when there is none. */
export function PropertyThumbnail({ property, size }) {
  const getMediaUrl = useMediaUrl();
  const uri = getMediaUrl(property?.coverPhoto?.thumbnailUrl);
  return <Photo uri={uri} style={{ width: size, height: size }} />;
}
