import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useWindowDimensions, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, IconButton, NightGradient, Photo, Text } from '../../../design-system';
import { useIsWide } from '../hooks/useIsWide';
import { PAGE_COLUMN } from '../pageColumn';
import { PictureScrim } from './PictureScrim';

const MIN_PICTURE_HEIGHT = 320;
const MAX_WINDOW_HEIGHT_RATIO = 0.62;
// In a wide window, the picture starts this far to the left of the center.
const PICTURE_OFFSET = 100;
const SIDE_PICTURE_ASPECT_RATIO = 4 / 3;

function usePictureHeight(isWide) {
  const { width, height } = useWindowDimensions();
  const naturalHeight = isWide ? (width / 2 + PICTURE_OFFSET) / SIDE_PICTURE_ASPECT_RATIO : width;
  return Math.max(MIN_PICTURE_HEIGHT, Math.min(naturalHeight, height * MAX_WINDOW_HEIGHT_RATIO));
}

/**
 * The company's name and logo and the page's title, on the night sky. `picture` is a node that fills
 * its parent: it goes behind the text, or beside it in a wide window.
 */
export function PortalHero({ company, picture, eyebrow, title, subtitle, onBack }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const isWide = useIsWide();
  const pictureHeight = usePictureHeight(isWide);
  const hasSidePicture = picture && isWide;
  const hasBackdrop = picture && !isWide;

  return (
    <NightGradient>
      {hasBackdrop && picture}
      {hasBackdrop && <PictureScrim />}
      <View style={PAGE_COLUMN}>
        <View
          style={[
            styles.content,
            isWide && styles.wideContent,
            hasSidePicture && styles.sideContent,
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
            {company?.logo && (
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
              {company?.name}
            </Text>
          </View>
          <View style={isWide ? styles.wideTitles : styles.titles}>
            {Boolean(eyebrow) && (
              <Text variant={isWide ? 'subheading' : 'label'} color="bulb">
                {eyebrow}
              </Text>
            )}
            {Boolean(title) && (
              <Text
                role="heading"
                variant={isWide ? 'display' : 'title'}
                color="onNight"
                style={isWide && styles.wideTitle}
              >
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text variant={isWide ? 'bodyLarge' : 'body'} color="onNightSecondary">
                {subtitle}
              </Text>
            )}
          </View>
        </View>
      </View>
      {hasSidePicture && <View style={styles.sidePicture}>{picture}</View>}
    </NightGradient>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  content: {
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  wideContent: { paddingTop: spacing.xl, paddingBottom: spacing.xxl },
  sideContent: { width: '50%', paddingRight: PICTURE_OFFSET + spacing.xxl },
  sidePicture: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: '50%',
    marginLeft: -PICTURE_OFFSET,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  logo: { width: sizes.touchTarget, height: sizes.touchTarget, backgroundColor: colors.onNight },
  name: { flex: 1 },
  titles: { gap: 2 },
  wideTitles: { gap: spacing.sm },
  wideTitle: { fontSize: 44, lineHeight: 52 },
}));
