import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import {
  Card,
  createThemedStyles,
  IconTile,
  MenuGroup,
  MenuRow,
  ProgressMeter,
  Section,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { formatHomeCount, HOME_STAGES } from '../homeStages';

const PROGRESS_STAGES = ['offered', 'signed', 'scheduled', 'installed', 'stillUp', 'takenDown'];
const FOLLOW_UP_STAGES = ['awaiting', 'unpaid', 'declined'];

function ProgressRow({ stage, homeCount, maxCount, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon, tone } = HOME_STAGES[stage];
  return (
    <Touchable style={styles.row} {...props}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.body} aria-hidden>
        <View style={styles.line}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="subheading" tabular>
            {homeCount}
          </Text>
        </View>
        <ProgressMeter label={label} value={homeCount} max={maxCount} tone={tone} />
      </View>
      <ChevronRight size={18} color={colors.textTertiary} />
    </Touchable>
  );
}

/** The number of homes in each stage. Each opens its list. */
export function StageCounts({ board: { season, homeCounts, unpaidBalance } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const maxCount = Math.max(...PROGRESS_STAGES.map((stage) => homeCounts[stage]));

  function getLinkProps(stage) {
    return {
      'aria-label': `${HOME_STAGES[stage].label}, ${formatHomeCount(homeCounts[stage])}`,
      onPress: () => navigation.navigate(ROUTES.SeasonHomes, { season, stage }),
    };
  }

  return (
    <>
      <Section title="Homes">
        <Card padded={false} style={styles.card}>
          {PROGRESS_STAGES.map((stage) => (
            <ProgressRow
              key={stage}
              stage={stage}
              homeCount={homeCounts[stage]}
              maxCount={maxCount}
              {...getLinkProps(stage)}
            />
          ))}
        </Card>
        {homeCounts.scheduled > homeCounts.signed && (
          <Text variant="footnote" color="textSecondary">
            Includes jobs that were booked without a signed proposal.
          </Text>
        )}
      </Section>
      <Section title="Follow up">
        <MenuGroup>
          {FOLLOW_UP_STAGES.map((stage) => (
            <MenuRow
              key={stage}
              icon={HOME_STAGES[stage].icon}
              tone={HOME_STAGES[stage].tone}
              title={HOME_STAGES[stage].label}
              subtitle={stage === 'unpaid' && `${formatCurrency(unpaidBalance)} outstanding`}
              value={homeCounts[stage]}
              emphasized
              {...getLinkProps(stage)}
            />
          ))}
        </MenuGroup>
      </Section>
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  card: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.crewTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  body: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
