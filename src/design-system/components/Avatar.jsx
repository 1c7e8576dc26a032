import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning'];

function getInitials(name) {
  const firstLetters = name
    .split(/\s+/)
    .map((word) => Array.from(word)[0])
    .filter(Boolean);
  const initials =
    firstLetters.length > 1
      ? [firstLetters[0], firstLetters[firstLetters.length - 1]]
      : firstLetters;
  return initials.join('').toUpperCase();
}

function selectTone(name) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
}

/** Decorative: shows the picture at `uri`, or the initials of `name` when there is none. */
export function Avatar({ name = '', uri, size = 44, style }) {
  const { tones } = useTheme();
  const [failedUri, setFailedUri] = useState(null);
  const tone = selectTone(name);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tones[tone].tint,
          borderColor: tones[tone].border,
        },
        style,
      ]}
    >
      {uri && uri !== failedUri ? (
        <Image source={{ uri }} onError={() => setFailedUri(uri)} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="heading"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderWidth: 1 },
});
