import { View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

/** Decorative icon on a tinted rounded square. */
export function IconTile({ icon: Icon, tone = 'primary', size = 36 }) {
  const { text, tint, border } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tint,
        borderWidth: 1,
        borderColor: border,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon size={Math.round(size * 0.48)} color={text} />
    </View>
  );
}
