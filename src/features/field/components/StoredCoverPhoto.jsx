import { Photo } from '../../../design-system';
import { usePictureUri } from '../../../offline/pictures';

/** The picture of a house, from the device if it is stored there. Takes Photo props. */
export function StoredCoverPhoto({ property, isThumbnail = false, ...props }) {
  const uri = usePictureUri(property?.coverPhoto, isThumbnail ? 'thumbnailUrl' : 'url');
  if (isThumbnail) return <Photo uri={uri} {...props} />;
  if (!property?.coverPhoto) return null;
  return <Photo uri={uri} label={`House at ${property.address}`} {...props} />;
}
