import { View } from 'react-native';
import { useTimeZone } from '../../../app/useProfile';
import { createThemedStyles, Text } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { formatCurrency } from '../../../lib/money';
import { PropertyThumbnail } from '../../properties/components/PropertyThumbnail';
import { FollowUpBadge } from '../components/FollowUpBadge';
import { formatDaysInStage } from '../stages';

/** Leaves its top right corner free for the card's "Move" button. */
export function CardContent({ opportunity }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const { client, property, value, stageChangedAt, followUpDate, lostReason } = opportunity;

  return (
    <View style={styles.content}>
      <View style={styles.identity}>
        <PropertyThumbnail property={property} size={52} />
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {client.name}
          </Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {property ? formatStreet(property.address) : 'No address yet'}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        {value > 0 ? (
          <Text variant="subheading" tabular>
            {formatCurrency(value)}
          </Text>
        ) : (
          <Text variant="footnote" color="textTertiary">
            No value yet
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {formatDaysInStage(stageChangedAt, timeZone)}
        </Text>
      </View>
      {followUpDate && <FollowUpBadge date={followUpDate} />}
      {Boolean(lostReason) && (
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {lostReason}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, paddingRight: spacing.xl },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
