import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { QueryView } from '../../../api/QueryView';
import { ListSkeleton, MenuGroup, MenuRow, Section } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { DesignGrid } from './DesignGrid';

/** A property's saved designs, newest first. Each opens in Design Studio. */
export function PropertyDesigns({ propertyId }) {
  const navigation = useNavigation();
  const query = useFullList(api.endpoints.listDesigns, { propertyId });
  const hasDesigns = query.currentData?.items.length > 0;

  function openStudio(designId) {
    navigation.navigate(ROUTES.DesignStudio, { propertyId, designId });
  }

  return (
    <Section
      title="Designs"
      action={hasDesigns ? { label: 'New design', onPress: () => openStudio() } : undefined}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ items }) =>
          hasDesigns ? (
            <DesignGrid designs={items} onPress={({ id }) => openStudio(id)} />
          ) : (
            <MenuGroup>
              <MenuRow
                icon={Sparkles}
                title="Design the lights"
                subtitle="Turn a photo into a mockup of the lit house"
                onPress={() => openStudio()}
              />
            </MenuGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
