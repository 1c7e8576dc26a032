import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { formatQuantity } from '../../lib/numbers';

const NO_BREAK_SPACE = '\u00a0';

export const LOCATION_KINDS = {
  warehouse: { label: 'Warehouse', icon: Warehouse, preposition: 'at' },
  truck: { label: 'Truck', icon: Truck, preposition: 'on' },
};

/** "1,200 ft", or "12" for an item that is counted by the piece. */
export function formatStock(qty, { unit }) {
  return unit === 'each' ? formatQuantity(qty) : `${formatQuantity(qty)} ${unit}`;
}

export function getLocationQty(item, locationId) {
  return item.stock.find((entry) => entry.locationId === locationId)?.qty ?? 0;
}

/** "2,000 at Warehouse · 360 on Truck 1". A line can break only between locations. */
export function describeStockLocations(item) {
  const parts = item.stock
    .filter(({ qty }) => qty > 0)
    .map(({ qty, location }) =>
      [formatQuantity(qty), LOCATION_KINDS[location.kind].preposition, location.name].join(' '),
    )
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE));
  return parts.join(' · ');
}

/** Returns Badge props for an item that is out of stock or low, or else null. */
export function getStockBadge({ onHand, isLow }) {
  if (!isLow) return null;
  return onHand === 0 ? { label: 'Out', tone: 'danger' } : { label: 'Low', tone: 'warning' };
}

/** Returns select options for `locations`, with the stock of `item` at each once it is chosen. */
export function getLocationOptions(locations, item) {
  return locations.map(({ id, name, kind }) => ({
    value: id,
    label: name,
    icon: LOCATION_KINDS[kind].icon,
    description: item && `${formatStock(getLocationQty(item, id), item)} on hand`,
  }));
}
