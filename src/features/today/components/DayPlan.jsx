import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { View } from 'react-native';
import { createThemedStyles, EmptyView, Notice, ProgressMeter, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { CrewJobSection } from './CrewJobSection';
import { CurrentJobCard } from './CurrentJobCard';

/** `plan` is a result of `planDay`. `children` go between the current job and the others. */
export function DayPlan({ plan, children }) {
  const { current, later, finished, cancelled, doneCount, jobCount } = plan;
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <>
      {jobCount > 0 && (
        <View style={styles.progress}>
          <ProgressMeter
            label="Jobs done"
            value={doneCount}
            max={jobCount}
            tone="success"
            style={styles.meter}
          />
          <Text variant="label" color="textSecondary" tabular>
            {`${doneCount} of ${jobCount} done`}
          </Text>
        </View>
      )}
      {current && <CurrentJobCard key={current.job.id} item={current} />}
      {!current && jobCount > 0 && (
        <Notice tone="success" title="All done for today" message="Drive home safely." />
      )}
      {!current && jobCount === 0 && (
        <EmptyView
          icon={CalendarCheck}
          title="No jobs today"
          message="Jobs appear here as soon as the office assigns them to you."
          action={{
            label: 'See your schedule',
            onPress: () => navigation.navigate(ROUTES.Schedule),
          }}
        />
      )}
      {children}
      <CrewJobSection title="Later today" items={later} />
      <CrewJobSection title="Finished" items={finished} />
      <CrewJobSection title="Cancelled" items={cancelled} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  meter: { flex: 1 },
}));
