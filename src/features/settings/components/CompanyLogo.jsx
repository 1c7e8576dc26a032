import Building2 from 'lucide-react-native/icons/building-2';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { IconTile, Photo, useTheme } from '../../../design-system';

/** Logos are drawn for paper, so they get a white ground in both themes. */
export function CompanyLogo({ logo, size }) {
  const { colors } = useTheme();
  const getMediaUrl = useMediaUrl();
  if (!logo) return <IconTile icon={Building2} size={size} />;
  return (
    <Photo
      uri={getMediaUrl(logo.thumbnailUrl)}
      label="Company logo"
      resizeMode="contain"
      style={{
        width: size,
        height: size,
        backgroundColor: colors.onFill,
        borderWidth: 1,
        borderColor: colors.border,
      }}
    />
  );
}
