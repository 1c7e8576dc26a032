import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { MenuGroup, MenuRow, Photo, Section } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { ROUTES } from '../../../navigation/routeNames';
import { formatDesignTitle } from '../../designs/describeDesign';

export function DesignRow({ design }) {
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const designTitle = formatDesignTitle(design);
  const street = formatStreet(design.property.address);
  return (
    <MenuRow
      leading={<Photo uri={getMediaUrl(design.mockup.thumbnailUrl)} style={styles.thumbnail} />}
      title={design.approvedAt ? designTitle : 'Review your lighting design'}
      subtitle={design.approvedAt ? street : `${designTitle} · ${street}`}
      onPress={() => navigation.navigate(ROUTES.PortalDesign, { designId: design.id })}
    />
  );
}

export function ApprovedDesigns({ designs }) {
  if (designs.length === 0) return null;
  return (
    <Section title="Approved designs">
      <MenuGroup>
        {designs.map((design) => (
          <DesignRow key={design.id} design={design} />
        ))}
      </MenuGroup>
    </Section>
  );
}

// The size of the icon tiles in neighboring rows.
const styles = StyleSheet.create({ thumbnail: { width: 36, height: 36 } });
