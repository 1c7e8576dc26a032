import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useApplyMovesMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  Card,
  createThemedStyles,
  IconTile,
  PagedList,
  showToast,
  StickyFooter,
  Text,
  useTheme,
} from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { CrewDot } from '../../crews/components/CrewMarks';
import { useCrews } from '../../crews/useCrews';
import { formatTimeWindow } from '../../jobs/jobTimes';
import { JOB_TYPES } from '../../jobs/jobTypes';

const DAY_PATTERN = 'EEE, MMM d';

function MoveRow({ move, crew }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const timeZone = useTimeZone();
  const { icon, tone } = JOB_TYPES[move.type];
  const day = formatDate(move.start, timeZone, DAY_PATTERN);
  const previousDay = move.previousStart && formatDate(move.previousStart, timeZone, DAY_PATTERN);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.body}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {move.clientName}
          </Text>
          <View style={styles.days}>
            <Text variant="label" color="primary">
              {day}
            </Text>
            {previousDay && (
              <Text variant="footnote" color="textSecondary">{`was ${previousDay}`}</Text>
            )}
          </View>
          <View style={styles.details}>
            {crew && <CrewDot crew={crew} />}
            <Text variant="footnote" color="textTertiary" numberOfLines={1} style={styles.body}>
              {[formatTimeWindow(move, timeZone), crew?.name].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      </View>
      {move.warnings.map((warning) => (
        <View key={`${warning.kind}-${warning.jobId}`} style={styles.warning}>
          <TriangleAlert size={16} color={colors.warning} />
          <Text variant="footnote" color="warning" style={styles.body}>
            {warning.message}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function describeConsequences({ moves, sendsEmails }) {
  const conflictCount = moves.filter((move) => move.warnings.length > 0).length;
  const conflicts =
    conflictCount > 0 ? `Conflicts on ${formatCount(conflictCount, 'job')}.` : 'No conflicts.';
  return `${conflicts} ${sendsEmails ? 'Clients get an email.' : 'Clients are not emailed.'}`;
}

/**
 * Lists the moves of a preview `query` below `header`, and applies them. `verb` starts the button's
 * label, and `pastVerb` the toast.
 */
export function MovesReview({ query, header, empty, verb, pastVerb }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { crews } = useCrews();
  const [applyMoves, { isLoading: isApplying }] = useApplyMovesMutation();
  const preview = query.isError ? undefined : query.currentData;
  const moves = preview?.moves ?? [];

  async function applyPreview() {
    try {
      await applyMoves({ body: { moves } }).unwrap();
      showToast({ tone: 'success', message: `${pastVerb} ${formatCount(moves.length, 'job')}` });
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <PagedList
        items={moves}
        keyExtractor={(move) => move.jobId}
        header={<View style={styles.header}>{header}</View>}
        renderItem={({ item }) => (
          <MoveRow move={item} crew={crews.find((crew) => crew.id === item.crewId)} />
        )}
        isLoading={query.isFetching}
        error={query.error}
        onRetry={query.refetch}
        empty={{ ...empty, compact: true }}
      />
      {moves.length > 0 && (
        <StickyFooter>
          <Text variant="footnote" color="textSecondary" align="center">
            {describeConsequences(preview)}
          </Text>
          <Button
            label={`${verb} ${formatCount(moves.length, 'job')}`}
            loading={isApplying}
            disabled={query.isFetching}
            onPress={applyPreview}
          />
        </StickyFooter>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  warning: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.warningTint,
  },
}));
