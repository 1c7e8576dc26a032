import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useMediaUrl } from '../../../api/useMediaUrl';
import {
  createThemedStyles,
  IconButton,
  NightGradient,
  Photo,
  Text,
  useTheme,
} from '../../../design-system';
import { useIsWide } from '../hooks/useIsWide';
import { PAGE_COLUMN } from '../pageColumn';

const MIN_PICTURE_HEIGHT = 320;
const MAX_WINDOW_HEIGHT_RATIO = 0.66;

// [offset, opacity]: dark behind the company's name and the title, and clear over the house.
const SCRIM_STOPS = [
  [0, 0.85],
  [0.13, 0.6],
  [0.28, 0],
  [0.6, 0],
  [0.78, 0.7],
  [1, 0.95],
];

function Scrim() {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_STOPS.map(([offset, opacity]) => (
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

/** The company's name and logo and the page's title, on the night sky or on a `picture` node. */
export function PortalHero({ company, picture, eyebrow, title, subtitle, onBack }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();
  const pictureHeight = Math.max(
    MIN_PICTURE_HEIGHT,
    Math.min(width, height * MAX_WINDOW_HEIGHT_RATIO),
  );

  return (
    <NightGradient>
      {picture}
      {picture && <Scrim />}
      <View
        style={[
          styles.content,
          isWide && styles.wideContent,
          picture && { minHeight: pictureHeight },
        ]}
      >
        <View style={styles.brand}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              variant="overlay"
              onPress={() => onBack()}
            />
          )}
          {company.logo && (
            <Photo
              uri={getMediaUrl(company.logo.thumbnailUrl)}
              resizeMode="contain"
              style={styles.logo}
            />
          )}
          <Text
            variant={isWide ? 'heading' : 'subheading'}
            color="onNight"
            numberOfLines={2}
            style={styles.name}
          >
            {company.name}
          </Text>
        </View>
        <View style={styles.titles}>
          {Boolean(eyebrow) && (
            <Text variant="label" color="bulb">
              {eyebrow}
            </Text>
          )}
          <Text
            role="heading"
            variant={isWide ? 'display' : 'title'}
            color="onNight"
            style={isWide && styles.wideTitle}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant={isWide ? 'bodyLarge' : 'body'} color="onNightSecondary">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
    </NightGradient>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  content: {
    ...PAGE_COLUMN,
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  wideContent: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  logo: { width: sizes.touchTarget, height: sizes.touchTarget, backgroundColor: colors.onNight },
  name: { flex: 1 },
  titles: { gap: 2 },
  wideTitle: { fontSize: 44, lineHeight: 52 },
}));
