import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo } from '../../../design-system';

/** Shows `photo`, a media object of the API. Takes Photo props. */
export function MediaPhoto({ photo, isThumbnail = false, ...props }) {
  const getMediaUrl = useMediaUrl();
  return <Photo uri={getMediaUrl(isThumbnail ? photo.thumbnailUrl : photo.url)} {...props} />;
}
