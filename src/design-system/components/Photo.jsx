import House from 'lucide-react-native/icons/house';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Skeleton } from '../states/Skeleton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';

/** Size it with `aspectRatio` or `style`. Without `label` it is decorative. */
export function Photo({
  uri,
  label,
  aspectRatio,
  radius,
  resizeMode = 'cover',
  fallbackIcon = House,
  style,
}) {
  const styles = useStyles();
  const { colors, radii } = useTheme();
  // Stored as URIs so that a recycled list row does not inherit the previous picture's status.
  const [loadedUri, setLoadedUri] = useState(null);
  const [failedUri, setFailedUri] = useState(null);
  const hasFailed = Boolean(uri) && uri === failedUri;
  const hasImage = Boolean(uri) && !hasFailed;
  const PlaceholderIcon = hasFailed ? ImageOff : fallbackIcon;
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': hasFailed ? `${label}, couldn't load` : label }
    : { 'aria-hidden': true };

  return (
    <View
      {...accessibilityProps}
      style={[styles.frame, { aspectRatio, borderRadius: radius ?? radii.control }, style]}
    >
      {hasImage && uri !== loadedUri && <Skeleton height="100%" radius={0} />}
      {hasImage ? (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PlaceholderIcon size={24} color={colors.textTertiary} strokeWidth={1.6} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
}));
