import { View } from 'react-native';
import { useApproveTimeEntryMutation, useGetTimesheetEntryQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { showErrorToast } from '../../../api/showErrorToast';
import { useTimeZone } from '../../../app/useProfile';
import {
  Avatar,
  Badge,
  Button,
  Card,
  createThemedStyles,
  DetailRow,
  MenuGroup,
  MenuRow,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  ScrollListSkeleton,
  showToast,
  StickyFooter,
  Text,
} from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';
import { formatDistance } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { formatJobTitle } from '../../jobs/jobText';
import { JOB_TYPES } from '../../jobs/jobTypes';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { AuditTrail } from '../components/AuditTrail';
import { ClockInLocation } from '../components/ClockInLocation';
import { describeFlags, formatClockTime, getEntryBadge, isAwaitingReview } from '../describeEntry';

function EntryTimes({ entry: { clockIn, clockOut, deviceClockOut, createdAt, distanceMeters } }) {
  const timeZone = useTimeZone();
  return (
    <Card>
      <DetailRow label="Clock-in" value={formatClockTime(clockIn, timeZone)} />
      <DetailRow
        label="Clock-out"
        value={clockOut ? formatClockTime(clockOut, timeZone) : 'None'}
      />
      {deviceClockOut && deviceClockOut !== clockOut && (
        <DetailRow label="Phone's clock-out" value={formatClockTime(deviceClockOut, timeZone)} />
      )}
      <DetailRow label="Reached the office" value={formatClockTime(createdAt, timeZone)} />
      {distanceMeters !== null && (
        <DetailRow label="Distance from job" value={formatDistance(distanceMeters)} />
      )}
    </Card>
  );
}

function AdminFooter({ entry, navigation }) {
  const styles = useStyles();
  const [approveTimeEntry] = useApproveTimeEntryMutation();

  function approveEntry() {
    return approveTimeEntry({ id: entry.id })
      .unwrap()
      .then(() => showToast({ tone: 'success', message: 'Entry approved' }), showErrorToast);
  }

  return (
    <StickyFooter style={styles.footer}>
      <Button
        label={entry.isForgotten ? 'Add clock-out' : 'Correct times'}
        variant={entry.isForgotten ? 'primary' : 'secondary'}
        style={styles.footerButton}
        onPress={() => navigation.navigate(ROUTES.TimeCorrection, { entry })}
      />
      {entry.needsReview && !entry.isForgotten && (
        <Button label="Approve" style={styles.footerButton} onPress={approveEntry} />
      )}
    </StickyFooter>
  );
}

function EntryContent({ entry, navigation, onRefresh }) {
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  const { user, job, minutes, reason } = entry;
  const badge = getEntryBadge(entry);
  const remarks = [describeFlags(entry), reason && `“${reason}”`].filter(Boolean).join('\n');

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <View style={styles.hero}>
          <Avatar name={user.name} size={52} />
          <View style={styles.heroTitles}>
            <Text role="heading" aria-level={2} variant="subheading">
              {user.name}
            </Text>
            {minutes !== null && (
              <Text variant="title" tabular>
                {formatDuration(minutes)}
              </Text>
            )}
            {badge && <Badge {...badge} />}
          </View>
        </View>
        {Boolean(remarks) && (
          <Notice tone={isAwaitingReview(entry) ? 'warning' : 'info'} message={remarks} />
        )}
        <EntryTimes entry={entry} />
        <MenuGroup>
          <MenuRow
            icon={JOB_TYPES[job.type].icon}
            tone={JOB_TYPES[job.type].tone}
            title={formatJobTitle(job)}
            subtitle={job.property?.address}
            onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
          />
        </MenuGroup>
        <AuditTrail audits={entry.audits} />
        <ClockInLocation entry={entry} />
      </ScrollContent>
      {isAdmin && <AdminFooter entry={entry} navigation={navigation} />}
    </>
  );
}

export function TimeEntryScreen({ navigation, route }) {
  const query = useGetTimesheetEntryQuery({ id: route.params.entryId });
  return (
    <Screen>
      <ScreenHeader title="Time entry" onBack={navigation.goBack} />
      <QueryView query={query} skeleton={<ScrollListSkeleton rowCount={3} />}>
        {(entry) => (
          <EntryContent entry={entry} navigation={navigation} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heroTitles: { flex: 1, alignItems: 'flex-start', gap: 2 },
  footer: { flexDirection: 'row' },
  footerButton: { flex: 1, paddingHorizontal: spacing.sm },
}));
