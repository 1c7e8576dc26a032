import { Section } from '../../../design-system';
import { usePropertyMeasurements } from '../hooks/usePropertyMeasurements';
import { MeasurementRows } from './MeasurementRows';

/** A shortcut beside the photo choice, so it stays hidden until there is something to offer. */
export function SavedMeasurementsSection({ propertyId, onSelect }) {
  const measurements = usePropertyMeasurements(propertyId).currentData?.items ?? [];
  if (measurements.length === 0) return null;

  return (
    <Section title="Saved measurements">
      <MeasurementRows measurements={measurements} onSelect={onSelect} />
    </Section>
  );
}
