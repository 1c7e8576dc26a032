import Car from 'lucide-react-native/icons/car';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment } from 'react';
import { View } from 'react-native';
import { ROUTE_MARKER_SIZE, RouteMarker } from '../../../adapters/RouteMarker';
import { useTimeZone } from '../../../app/useProfile';
import { Badge, Card, createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { formatTime } from '../../../lib/dates';
import { formatDuration } from '../../../lib/timeOfDay';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { JOB_STATUSES, JOB_TYPES } from '../../jobs/jobTypes';
import { formatDriveTime } from '../routeText';

function Rail({ children, hasLine = true }) {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      {children}
      {hasLine && <View style={styles.line} />}
    </View>
  );
}

function BaseRow({ label, time, hasLine }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Rail hasLine={hasLine}>
        <RouteMarker isBase />
      </Rail>
      <View style={[styles.body, styles.titleRow]}>
        <Text variant="bodyStrong" color="textSecondary" style={styles.title}>
          {label}
        </Text>
        <Text variant="bodyStrong" color="textSecondary" tabular>
          {formatTime(time, useTimeZone())}
        </Text>
      </View>
    </View>
  );
}

function DriveRow({ minuteCount }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Rail />
      <View style={styles.drive}>
        <Car size={14} color={colors.textTertiary} />
        <Text variant="caption" color="textTertiary">
          {formatDriveTime(minuteCount)} drive
        </Text>
      </View>
    </View>
  );
}

function StopRow({ stop, number, hasLine, isAlreadyBooked, onPress }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const Container = onPress ? Touchable : View;
  const window = formatTimeWindow({ start: stop.windowStart, end: stop.windowEnd }, timeZone);
  return (
    <Container onPress={onPress} testID="route-stop" style={styles.row}>
      <Rail hasLine={hasLine}>
        <RouteMarker number={number} />
      </Rail>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {stop.clientName}
          </Text>
          <Text variant="bodyStrong" color={stop.lateMinutes > 0 ? 'danger' : 'text'} tabular>
            {formatTime(stop.arrival, timeZone)}
          </Text>
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {stop.address ?? 'No address'}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatDuration(stop.durationMinutes)} within {window}
        </Text>
        <View style={styles.badges}>
          <Badge {...JOB_TYPES[stop.type]} />
          {stop.status !== 'scheduled' && <Badge {...JOB_STATUSES[stop.status]} />}
          {isAlreadyBooked && <Badge label="Already booked" tone="neutral" />}
          {stop.lateMinutes > 0 && (
            <Badge label={`${formatDuration(stop.lateMinutes)} late`} tone="danger" icon={Clock} />
          )}
        </View>
      </View>
    </Container>
  );
}

/** A route's stops with their arrival times. A planned day's `newJobIds` marks the other stops. */
export function StopList({ route, onPressStop }) {
  const { base, stops, newJobIds } = route;
  return (
    <Card>
      {base && <BaseRow label="Leave" time={route.departure} />}
      {stops.map((stop, index) => (
        <Fragment key={stop.jobId}>
          {(base || index > 0) && <DriveRow minuteCount={stop.driveMinutes} />}
          <StopRow
            stop={stop}
            number={index + 1}
            hasLine={Boolean(base) || index < stops.length - 1}
            isAlreadyBooked={newJobIds && !newJobIds.includes(stop.jobId)}
            onPress={onPressStop && (() => onPressStop(stop))}
          />
        </Fragment>
      ))}
      {base && (
        <>
          <DriveRow minuteCount={route.returnDriveMinutes} />
          <BaseRow label="Back" time={route.finish} hasLine={false} />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: ROUTE_MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, paddingTop: 3 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  drive: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 10 },
}));
