import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Badge, Card, createThemedStyles, Photo, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';

/** The house picture above the main `amount` and the `status` badge. `children` go below them. */
export function DocumentHero({ document, status, amountLabel, amount, children }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const { property } = document;

  return (
    <Card padded={false} role="group" aria-label="Summary">
      {property?.coverPhoto && (
        <Photo
          uri={getMediaUrl(property.coverPhoto.url)}
          label={property.address}
          aspectRatio={2}
          radius={0}
        />
      )}
      <View style={styles.body}>
        <View>
          <View style={styles.heading}>
            <Text variant="label" color="textSecondary">
              {amountLabel}
            </Text>
            <Badge {...status} />
          </View>
          <Text variant="display" tabular>
            {formatCurrency(amount)}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  body: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
