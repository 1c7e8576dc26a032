import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, createThemedStyles, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { PropertyThumbnail } from '../../properties/components/PropertyThumbnail';
import { FollowUpBadge } from './FollowUpBadge';
import { StageBadge } from './StageBadge';

/** A list card that opens the opportunity. */
export function OpportunityRow({ opportunity }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, client, property, stage, value, followUpDate } = opportunity;

  return (
    <Card
      onPress={() => navigation.navigate(ROUTES.OpportunityDetail, { opportunityId: id })}
      style={styles.card}
    >
      <PropertyThumbnail property={property} size={68} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {client.name}
          </Text>
          {value > 0 && (
            <Text variant="bodyStrong" tabular>
              {formatCurrency(value)}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {property?.address ?? 'No address yet'}
        </Text>
        <View style={styles.badges}>
          <StageBadge stage={stage} />
          {followUpDate && <FollowUpBadge date={followUpDate} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
