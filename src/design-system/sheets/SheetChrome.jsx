import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { SheetContext } from './contexts';

export function SheetBackdrop({ animatedIndex }) {
  const styles = useStyles();
  const { onClose } = useContext(SheetContext);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

// Replaces the library's background, which screen readers announce as an adjustable control.
export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  const { title, subtitle, onClose } = useContext(SheetContext);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      <View style={styles.header}>
        <View style={[styles.titles, Boolean(subtitle) && styles.titlesWithSubtitle]}>
          {Boolean(title) && (
            <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="footnote" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon={X} label="Close" variant="plain" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  background: {
    backgroundColor: colors.surfaceRaised,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
  titlesWithSubtitle: { paddingBottom: spacing.lg },
}));
