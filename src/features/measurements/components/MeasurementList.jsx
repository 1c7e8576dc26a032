import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { useListMeasurementsQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import { Card, EmptyView, ListSkeleton, MenuGroup, MenuRow } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { formatFeet, formatLineCount } from '../lengths';
import { MeasurementThumbnail } from './MeasurementThumbnail';

const MAX_PAGE_SIZE = 200;

/** A property's saved measurements, newest first. Each opens in QuickMeasure. */
export function MeasurementList({ propertyId }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const query = useListMeasurementsQuery({ propertyId, limit: MAX_PAGE_SIZE });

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
          <MenuGroup>
            {items.map((measurement) => (
              <MenuRow
                key={measurement.id}
                leading={<MeasurementThumbnail measurement={measurement} />}
                title={formatFeet(measurement.totalFeet)}
                subtitle={`${formatLineCount(measurement.lines.length)} · ${formatDate(measurement.createdAt, timeZone)}`}
                onPress={() => openQuickMeasure(measurement.id)}
              />
            ))}
          </MenuGroup>
        )
      }
    </QueryView>
  );
}
