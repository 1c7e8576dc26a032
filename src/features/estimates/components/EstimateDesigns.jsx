import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { MenuGroup, MenuRow, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { DesignGrid } from '../../designs/components/DesignGrid';

/** The designs of a saved estimate, or a way to make its first. */
export function EstimateDesigns({ estimate: { id, status, propertyId, designs } }) {
  const navigation = useNavigation();
  // A signed estimate cannot take more lines, so Design Studio then starts a new one.
  const estimateId = status === 'approved' ? undefined : id;

  if (designs.length > 0) {
    return (
      <Section title="Designs">
        <DesignGrid
          designs={designs}
          onPress={(design) =>
            navigation.navigate(ROUTES.DesignStudio, {
              propertyId: design.propertyId,
              designId: design.id,
              estimateId,
            })
          }
        />
      </Section>
    );
  }
  if (!estimateId || !propertyId) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon={Sparkles}
        title="Add a mockup"
        subtitle="Show the client their house with the lights on"
        onPress={() => navigation.navigate(ROUTES.DesignStudio, { propertyId, estimateId })}
      />
    </MenuGroup>
  );
}
