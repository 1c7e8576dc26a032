import { useAdapters } from '../../../adapters/AdaptersContext';

/** A still map around the pin of a property that has coordinates. */
export function PropertyMap({ property, height = 150 }) {
  const { Map } = useAdapters();
  const { id, lat, lng, address } = property;
  return <Map pins={[{ id, lat, lng, label: address }]} interactive={false} style={{ height }} />;
}
