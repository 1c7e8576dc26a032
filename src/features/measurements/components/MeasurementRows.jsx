import { useTimeZone } from '../../../app/useProfile';
import { MenuGroup, MenuRow } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { formatFeet } from '../lengths';
import { MeasurementThumbnail } from './MeasurementThumbnail';

export function MeasurementRows({ measurements, onSelect }) {
  const timeZone = useTimeZone();
  return (
    <MenuGroup>
      {measurements.map((measurement) => (
        <MenuRow
          key={measurement.id}
          leading={<MeasurementThumbnail measurement={measurement} />}
          title={formatFeet(measurement.totalFeet)}
          subtitle={`${formatCount(measurement.lines.length, 'line')} · ${formatDate(measurement.createdAt, timeZone)}`}
          onPress={() => onSelect(measurement.id)}
        />
      ))}
    </MenuGroup>
  );
}
