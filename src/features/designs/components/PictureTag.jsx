import { View } from 'react-native';
import { createThemedStyles, Text } from '../../../design-system';

/** A small caption on top of a picture. Position it with `style`. */
export function PictureTag({ label, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.tag, style]}>
      <Text variant="captionStrong" color="onNight">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tag: {
    position: 'absolute',
    top: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
    pointerEvents: 'none',
  },
}));
