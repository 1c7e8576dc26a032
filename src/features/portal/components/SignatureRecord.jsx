import { Image, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Card, createThemedStyles, Section, Text } from '../../../design-system';
import { formatDateTime } from '../../../lib/dates';

export function SignatureRecord({ signature, timeZone }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  return (
    <Section title="Signature">
      <Card>
        <View
          accessible
          role="img"
          aria-label={`Signature of ${signature.name}`}
          style={styles.paper}
        >
          <Image
            source={{ uri: getMediaUrl(signature.image.url) }}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
        <Text variant="bodyStrong">{`Signed by ${signature.name}`}</Text>
        <Text variant="footnote" color="textSecondary">
          {formatDateTime(signature.at, timeZone)}
        </Text>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // The image is dark ink on a transparent ground, so it needs white paper in both themes.
  paper: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.onFill,
  },
  image: { height: 80 },
}));
