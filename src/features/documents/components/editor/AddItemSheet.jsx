import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';
import { useListMeasurementsQuery } from '../../../../api/api';
import { useMediaUrl } from '../../../../api/useMediaUrl';
import { useTimeZone } from '../../../../app/useProfile';
import { createThemedStyles, MenuGroup, MenuRow, Photo, Sheet } from '../../../../design-system';
import { formatDate } from '../../../../lib/dates';
import { formatQuantity } from '../../../../lib/numbers';
import { ROUTES } from '../../../../navigation/routeNames';
import { buildMeasuredItem } from '../../../measurements/measurementShapes';
import {
  createLineItem,
  createMeasuredItem,
  formatProductPrice,
  getProductFields,
} from '../../lineItems';

/** Offers the sources of a new line, and calls `onSelect` with the line to start from. */
export function AddItemSheet({ isOpen, onClose, products, propertyId, canMeasure, onSelect }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const getMediaUrl = useMediaUrl();
  const { currentData } = useListMeasurementsQuery(propertyId ? { propertyId } : skipToken);
  const measurements = currentData?.items ?? [];

  function selectItem(item) {
    onClose();
    onSelect(item);
  }

  function openQuickMeasure() {
    onClose();
    navigation.navigate(ROUTES.QuickMeasure, { propertyId });
  }

  return (
    <Sheet title="Add item" isOpen={isOpen} onClose={onClose}>
      <MenuGroup>
        {canMeasure && (
          <MenuRow
            icon={Ruler}
            title="Measure roof"
            subtitle={propertyId ? 'Trace it on a photo' : 'Choose a property first'}
            disabled={!propertyId}
            onPress={openQuickMeasure}
          />
        )}
        <MenuRow
          icon={PencilLine}
          title="Custom item"
          onPress={() => selectItem(createLineItem())}
        />
      </MenuGroup>
      {measurements.length > 0 && (
        <MenuGroup title="Saved measurements">
          {measurements.map((measurement) => (
            <MenuRow
              key={measurement.id}
              leading={
                <Photo uri={getMediaUrl(measurement.photo.thumbnailUrl)} style={styles.photo} />
              }
              title={`${formatQuantity(measurement.totalFeet)} ft`}
              subtitle={`Measured ${formatDate(measurement.createdAt, timeZone)}`}
              onPress={() =>
                selectItem(createMeasuredItem(buildMeasuredItem(measurement), products))
              }
            />
          ))}
        </MenuGroup>
      )}
      {products.length > 0 && (
        <MenuGroup title="Price book">
          {products.map((product) => (
            <MenuRow
              key={product.id}
              icon={product.lightType ? Lightbulb : Tag}
              tone={product.lightType ? 'warning' : 'neutral'}
              title={product.name}
              subtitle={formatProductPrice(product)}
              onPress={() => selectItem(createLineItem(getProductFields(product)))}
            />
          ))}
        </MenuGroup>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(() => ({
  photo: { width: 36, height: 36 },
}));
