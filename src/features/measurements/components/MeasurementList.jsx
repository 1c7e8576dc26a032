import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { QueryView } from '../../../api/QueryView';
import { Card, EmptyView, ListSkeleton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { usePropertyMeasurements } from '../hooks/usePropertyMeasurements';
import { MeasurementRows } from './MeasurementRows';

/** A property's saved measurements, newest first. Each opens in QuickMeasure. */
export function MeasurementList({ propertyId }) {
  const navigation = useNavigation();
  const query = usePropertyMeasurements(propertyId);

  function openQuickMeasure(measurementId) {
    navigation.navigate(ROUTES.QuickMeasure, { propertyId, measurementId });
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {({ items }) =>
        items.length === 0 ? (
          <Card>
            <EmptyView
              compact
              icon={Ruler}
              title="No measurements yet"
              message="Trace the roofline on a photo to get its footage."
              action={{ label: 'Measure the roofline', onPress: () => openQuickMeasure() }}
            />
          </Card>
        ) : (
          <MeasurementRows measurements={items} onSelect={openQuickMeasure} />
        )
      }
    </QueryView>
  );
}
