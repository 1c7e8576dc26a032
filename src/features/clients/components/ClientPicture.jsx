import { Avatar, useTheme } from '../../../design-system';
import { PropertyThumbnail } from '../../properties/components/PropertyThumbnail';
import { findPropertyWithPhoto } from '../clientSummary';

/** The client's house, or their initials when no property has a photo. */
export function ClientPicture({ client, size }) {
  const { radii } = useTheme();
  const property = findPropertyWithPhoto(client);
  if (property) return <PropertyThumbnail property={property} size={size} />;
  return <Avatar name={client.name} size={size} style={{ borderRadius: radii.control }} />;
}
