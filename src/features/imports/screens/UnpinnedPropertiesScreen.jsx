import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {
  Button,
  Card,
  MenuRow,
  PagedList,
  Screen,
  ScreenHeader,
  StickyFooter,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useUnpinnedCount, useUnpinnedProperties } from '../hooks/useUnpinnedProperties';

export function UnpinnedPropertiesScreen({ navigation }) {
  const properties = useUnpinnedProperties();
  const count = useUnpinnedCount();
  const [firstProperty] = properties.items;

  function openPlacement(property) {
    navigation.navigate(ROUTES.PlacePin, { propertyId: property.id });
  }

  function renderProperty({ item }) {
    return (
      <Card padded={false}>
        <MenuRow
          icon={MapPinOff}
          tone="warning"
          title={item.client.name}
          subtitle={item.address}
          onPress={() => openPlacement(item)}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Needs a map pin"
        subtitle="Routes and clock-in use the pin"
        count={count}
        onBack={navigation.goBack}
      />
      <PagedList
        {...properties}
        renderItem={renderProperty}
        empty={{
          icon: MapPinCheck,
          tone: 'success',
          title: 'Every property is on the map',
          message: 'New properties without a pin will appear here.',
          action: { label: 'Done', onPress: () => navigation.goBack() },
        }}
      />
      {firstProperty && (
        <StickyFooter>
          <Button label="Start placing pins" onPress={() => openPlacement(firstProperty)} />
        </StickyFooter>
      )}
    </Screen>
  );
}
