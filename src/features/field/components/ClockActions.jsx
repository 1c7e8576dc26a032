import Check from 'lucide-react-native/icons/check';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, createThemedStyles } from '../../../design-system';
import { useClock } from '../hooks/useClock';
import { useNow } from '../hooks/useNow';
import { findRunningEntry } from '../timeEntries';
import { ReasonSheet } from './ReasonSheet';

/** The job's next actions. Mark done appears once work on the job has started. */
export function ClockActions({ item }) {
  const styles = useStyles();
  const { location } = useAdapters();
  const clock = useClock(item);
  const isClockedIn = Boolean(findRunningEntry(item.work, useNow()));
  const isOpen = ['scheduled', 'in_progress'].includes(item.job.status);
  const canFinish =
    isOpen && (item.job.status === 'in_progress' || item.work.timeEntries.length > 0);
  const isBlocked = clock.unverifiedClockIn?.locationError?.code === 'blocked';
  const buttonProps = { size: 'large', style: styles.button };

  function openSettings() {
    clock.cancelClockIn();
    location.openSettings().catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      {isClockedIn ? (
        <Button
          label="Clock out"
          icon={LogOut}
          variant={canFinish ? 'secondary' : 'primary'}
          onPress={clock.clockOut}
          {...buttonProps}
        />
      ) : (
        <Button
          label="Clock in"
          icon={LogIn}
          variant={isOpen ? 'primary' : 'secondary'}
          loading={clock.isLocating}
          onPress={clock.clockIn}
          {...buttonProps}
        />
      )}
      {canFinish && (
        <Button
          label="Mark done"
          icon={Check}
          variant={isClockedIn ? 'primary' : 'secondary'}
          onPress={clock.markDone}
          {...buttonProps}
        />
      )}
      <ReasonSheet
        problem={clock.unverifiedClockIn?.problem}
        noticeAction={isBlocked && { label: 'Open Settings', onPress: openSettings }}
        submitLabel="Clock in"
        onSubmit={clock.clockInWithReason}
        onClose={clock.cancelClockIn}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
