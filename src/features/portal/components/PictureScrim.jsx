import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../design-system';

// [offset, opacity]: dark behind the company's name and the title, and clear over the house.
const STOPS = [
  [0, 0.85],
  [0.13, 0.6],
  [0.28, 0],
  [0.6, 0],
  [0.78, 0.7],
  [1, 0.95],
];

export function PictureScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {STOPS.map(([offset, opacity]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.nightStart}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
