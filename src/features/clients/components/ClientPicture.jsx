import { useMediaUrl } from '../../../api/useMediaUrl';
import { Avatar, Photo, useTheme } from '../../../design-system';
import { findHousePhoto } from '../clientSummary';

/** The client's house, or their initials when no property has a photo. */
export function ClientPicture({ client, size }) {
  const { radii } = useTheme();
  const getMediaUrl = useMediaUrl();
  const photo = findHousePhoto(client);
  if (!photo)
    return <Avatar name={client.name} size={size} style={{ borderRadius: radii.control }} />;
  return <Photo uri={getMediaUrl(photo.thumbnailUrl)} style={{ width: size, height: size }} />;
}
