import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo, useTheme } from '../../../design-system';

/** The full-width picture of a house. Renders nothing when `property` has no photo. */
export function CoverPhoto({ property, ...props }) {
  const { radii } = useTheme();
  const getMediaUrl = useMediaUrl();
  if (!property?.coverPhoto) return null;

  return (
    <Photo
      uri={getMediaUrl(property.coverPhoto.url)}
      label={`House at ${property.address}`}
      aspectRatio={16 / 10}
      radius={radii.card}
      {...props}
    />
  );
}
