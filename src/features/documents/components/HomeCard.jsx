import { View } from 'react-native';
import { Badge, Card, createThemedStyles, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { PropertyThumbnail } from '../../properties/components/PropertyThumbnail';

/** A list card with the picture of `property`. `status` holds Badge props; `amount` may be null. */
export function HomeCard({
  property,
  title,
  subtitle,
  amount,
  status,
  caption,
  captionColor = 'textTertiary',
  onPress,
}) {
  const styles = useStyles();

  return (
    <Card onPress={onPress} style={styles.card}>
      <PropertyThumbnail property={property} size={68} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.flexible}>
            {title}
          </Text>
          {amount !== null && (
            <Text variant="bodyStrong" tabular>
              {formatCurrency(amount)}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
        <View style={[styles.line, styles.statusLine]}>
          <Badge {...status} />
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusLine: { flexWrap: 'wrap', rowGap: 2, marginTop: 6 },
  flexible: { flex: 1 },
}));
