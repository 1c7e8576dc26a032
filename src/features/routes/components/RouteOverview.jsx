import { StyleSheet } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { Card, FigureRow } from '../../../design-system';
import { formatTime } from '../../../lib/dates';
import { formatDriveTime } from '../routeText';
import { RouteMap } from './RouteMap';

/** The map and totals of a route that has stops. */
export function RouteOverview({ route, ...mapProps }) {
  const timeZone = useTimeZone();
  const { base, stops, driveMinutes, finish } = route;
  return (
    <Card padded={false} style={styles.card}>
      <RouteMap base={base} stops={stops} {...mapProps} />
      <FigureRow
        figures={[
          { label: stops.length === 1 ? 'Stop' : 'Stops', value: stops.length },
          { label: 'Estimated driving', value: formatDriveTime(driveMinutes) },
          { label: base ? 'Back by' : 'Done by', value: formatTime(finish, timeZone) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
