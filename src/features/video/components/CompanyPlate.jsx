import { Image, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { useProfile } from '../../../app/useProfile';
import { createThemedStyles, Text } from '../../../design-system';

const LOGO_SIZE = 20;

/** The company's logo and name, in the corner of an exported picture. */
export function CompanyPlate() {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const { company } = useProfile();

  return (
    <View style={styles.plate}>
      {company.logo && (
        <Image
          source={{ uri: getMediaUrl(company.logo.thumbnailUrl) }}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
      <Text
        variant="captionStrong"
        color="onNight"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.name}
      >
        {company.name}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  plate: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.imageScrim,
  },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: spacing.xs,
    backgroundColor: colors.onNight,
  },
  name: { flexShrink: 1 },
}));
