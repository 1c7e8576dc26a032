import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import {
  Badge,
  Card,
  createThemedStyles,
  Divider,
  ProgressMeter,
  Text,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { formatPercent } from '../../../lib/numbers';
import { formatHomeCount } from '../homeStages';

function formatShare(part, whole) {
  return formatPercent(Math.round((part / whole) * 100));
}

function RevenueBadge({ revenue, previousRevenue }) {
  if (revenue <= previousRevenue) {
    return (
      <Badge tone="neutral" label={`${formatShare(revenue, previousRevenue)} of last season`} />
    );
  }
  const growth = formatShare(revenue - previousRevenue, previousRevenue);
  return <Badge tone="success" icon={TrendingUp} label={`Up ${growth}`} />;
}

/** Revenue and the renewal rate, against the season before. */
export function SeasonSummary({ board }) {
  const styles = useStyles();
  const { season, revenue, previousRevenue, previousHomeCount, returnedHomeCount } = board;

  return (
    <Card role="group" aria-label="Summary" style={styles.card}>
      <View>
        <View style={styles.line}>
          <Text variant="label" color="textSecondary">
            Signed revenue
          </Text>
          {previousRevenue > 0 && (
            <RevenueBadge revenue={revenue} previousRevenue={previousRevenue} />
          )}
        </View>
        <Text variant="display" tabular>
          {formatCurrency(revenue)}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {previousRevenue > 0
            ? `Before tax · ${formatCurrency(previousRevenue)} in ${season - 1}`
            : 'After discounts, before tax'}
        </Text>
      </View>
      {previousHomeCount > 0 && (
        <>
          <Divider />
          <View style={styles.rate}>
            <View style={styles.line}>
              <Text variant="label" color="textSecondary">
                Renewal rate
              </Text>
              <Text variant="heading" tabular>
                {formatShare(returnedHomeCount, previousHomeCount)}
              </Text>
            </View>
            <ProgressMeter label="Renewal rate" value={returnedHomeCount} max={previousHomeCount} />
            <Text variant="footnote" color="textSecondary">
              {`${returnedHomeCount} of ${formatHomeCount(previousHomeCount)} from ${season - 1} signed again`}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  rate: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
