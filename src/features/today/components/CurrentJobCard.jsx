import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWindowDimensions, View } from 'react-native';
import { Card, createThemedStyles, Touchable, useTheme } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { ClockActions } from '../../field/components/ClockActions';
import { JobHeading } from '../../field/components/JobHeading';
import { JobQuickActions } from '../../field/components/JobQuickActions';
import { RunningClock } from '../../field/components/RunningClock';
import { StoredCoverPhoto } from '../../field/components/StoredCoverPhoto';

// Below this window height, the picture is shorter so that the next action stays on screen.
const SHORT_WINDOW_HEIGHT = 720;

export function CurrentJobCard({ item }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { job, work } = item;

  return (
    <Card padded={false}>
      <Touchable
        pressScale={1}
        onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
      >
        <StoredCoverPhoto
          property={job.property}
          aspectRatio={isShortWindow ? 2.6 : 2}
          radius={0}
        />
        <View style={styles.summary}>
          <JobHeading item={item} style={styles.heading} />
          <ChevronRight size={20} color={colors.textTertiary} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        <RunningClock work={work} />
        <ClockActions item={item} />
        <JobQuickActions job={job} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { flex: 1 },
  actions: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
}));
