import { useEffect, useState } from 'react';
import { useGetPropertyQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { CoverSkeleton, Screen, ScreenHeader } from '../../../design-system';
import { useCrews } from '../../crews/useCrews';
import { hasCoordinates } from '../../properties/coordinates';
import { PinForm } from '../components/PinForm';
import { useUnpinnedCount, useUnpinnedProperties } from '../hooks/useUnpinnedProperties';
import { formatPropertyCount } from '../importText';

/** Returns the unpinned property after `propertyId`, and loads the next page to find it. */
function useNextProperty(propertyId) {
  const { items, error, onEndReached } = useUnpinnedProperties();
  const nextProperty = items[items.findIndex(({ id }) => id === propertyId) + 1];
  useEffect(() => {
    if (!nextProperty && !error) onEndReached();
  });
  return nextProperty;
}

export function PlacePinScreen({ navigation, route }) {
  const [propertyId, setPropertyId] = useState(route.params.propertyId);
  const [lastPin, setLastPin] = useState(null);
  const query = useGetPropertyQuery({ id: propertyId });
  const nextProperty = useNextProperty(propertyId);
  const count = useUnpinnedCount();
  const { crews } = useCrews();

  function openNextProperty(savedPin) {
    if (savedPin) setLastPin(savedPin);
    if (nextProperty) setPropertyId(nextProperty.id);
    else navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Place pin"
        subtitle={count > 0 && `${formatPropertyCount(count)} to go`}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(property) => (
          <PinForm
            key={property.id}
            property={property}
            center={lastPin ?? crews.find(hasCoordinates)}
            hasNext={Boolean(nextProperty)}
            onFinish={openNextProperty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
