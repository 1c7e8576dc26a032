import { useAdapters } from '../../../adapters/AdaptersContext';
import { useTheme } from '../../../design-system';

/** Numbered stops and the line through them, from and back to `base` if the crew has one. */
export function RouteMap({ base, stops, height = 220, interactive = false }) {
  const { Map } = useAdapters();
  const { colors } = useTheme();
  const stopPins = stops.flatMap(({ jobId, clientName, location }, index) =>
    location ? [{ id: jobId, label: clientName, number: index + 1, ...location }] : [],
  );
  const basePins = base ? [{ id: 'base', label: 'Start and finish', isBase: true, ...base }] : [];
  return (
    <Map
      pins={[...basePins, ...stopPins]}
      line={[...basePins, ...stopPins, ...basePins]}
      interactive={interactive}
      style={{ height, backgroundColor: colors.track }}
    />
  );
}
