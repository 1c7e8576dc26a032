import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Badge, Card, createThemedStyles, Photo, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';

/** A list card with the picture of `property`. `status` holds Badge props; `amount` may be null. */
export function HomeCard({ property, title, subtitle, amount, status, caption, onPress }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo uri={getMediaUrl(property?.coverPhoto?.thumbnailUrl)} style={styles.photo} />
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
          <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.flexible}>
            {caption}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  photo: { width: 68, height: 68 },
  body: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusLine: { marginTop: 6 },
  flexible: { flex: 1 },
}));
