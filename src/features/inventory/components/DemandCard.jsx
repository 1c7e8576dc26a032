import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import {
  Badge,
  Button,
  createThemedStyles,
  MenuGroup,
  MenuRow,
  ProgressMeter,
  Text,
} from '../../../design-system';
import { formatCount } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { formatJobStart } from '../../jobs/jobTimes';
import { formatStock } from '../stock';

export function DemandCard({ demand }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, neededQty, onHand, missingQty, jobs } = demand;
  const tone = missingQty > 0 ? 'danger' : 'success';

  return (
    <MenuGroup>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {name}
          </Text>
          <Badge
            tone={tone}
            label={missingQty > 0 ? `Order ${formatStock(missingQty, demand)}` : 'Covered'}
          />
        </View>
        <ProgressMeter
          label={`${name} on hand`}
          value={Math.min(onHand, neededQty)}
          max={neededQty}
          tone={tone}
        />
        <Text variant="footnote" color="textSecondary" tabular>
          {`${formatStock(neededQty, demand)} needed · ${formatStock(onHand, demand)} on hand`}
        </Text>
      </View>
      {isExpanded &&
        jobs.map(({ job, qty }) => (
          <MenuRow
            key={job.id}
            title={job.client.name}
            subtitle={formatJobStart(job, timeZone)}
            value={formatStock(qty, demand)}
            emphasized
            onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
          />
        ))}
      <Button
        label={isExpanded ? 'Hide jobs' : `Show ${formatCount(jobs.length, 'job')}`}
        variant="ghost"
        size="small"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </MenuGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
}));
