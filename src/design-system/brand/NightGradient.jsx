import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

/** A View with the night sky behind `children`. Use the `onNight` text colors on it. */
export function NightGradient({ children, style, ...props }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={[styles.container, { backgroundColor: colors.nightStart }, style]} {...props}>
      <View aria-hidden style={styles.backdrop}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={colors.nightStart} />
              <Stop offset="1" stopColor={colors.nightEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', zIndex: 0 },
  backdrop: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
});
