import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import {
  createThemedStyles,
  LitHouse,
  Logo,
  NightGradient,
  Text,
  useTheme,
} from '../../../design-system';

const MIN_TALL_WINDOW_HEIGHT = 760;

// [x%, y%, radius]
const STARS = [
  [6, 7, 0.9],
  [19, 4, 1.2],
  [33, 9, 0.7],
  [52, 5, 1],
  [68, 10, 0.8],
  [81, 5, 1.3],
  [93, 14, 1],
  [96, 44, 1.2],
  [77, 47, 0.9],
  [68, 56, 0.7],
  [27, 52, 1.1],
  [14, 46, 0.8],
  [4, 38, 1.1],
];

function Stars() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%">
      {STARS.map(([x, y, radius]) => (
        <Circle
          key={`${x},${y}`}
          cx={`${x}%`}
          cy={`${y}%`}
          r={radius}
          fill={colors.onNight}
          opacity={0.55}
        />
      ))}
    </Svg>
  );
}

export function SignInHero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <NightGradient style={[styles.hero, { paddingTop: insets.top + (isTall ? 72 : 24) }]}>
      <View aria-hidden style={styles.stars}>
        <Stars />
      </View>
      <View style={styles.brand}>
        <Logo size={52} style={styles.logo} />
        <View style={styles.brandText}>
          <Text variant="display" color="onNight">
            Eavelight
          </Text>
          <Text color="onNightSecondary">From first lead to last takedown</Text>
        </View>
      </View>
      <View aria-hidden style={[styles.house, isTall && styles.tallHouse]}>
        <LitHouse height={isTall ? 220 : 160} />
      </View>
    </NightGradient>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { borderBottomLeftRadius: 32, borderBottomRightRadius: 32 },
  stars: { position: 'absolute', inset: 0 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  logo: { borderRadius: 13, boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.18)' },
  brandText: { flexShrink: 1 },
  house: { alignItems: 'center', marginTop: spacing.sm },
  tallHouse: { marginTop: 64 },
}));
