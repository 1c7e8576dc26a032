import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { LitHouse, NightGradient } from '../../../design-system';
import { useIsWide } from '../hooks/useIsWide';

// The share of a photo's overflow that is cropped from its top. Below half favors the roofline.
const TOP_CROP_RATIO = 0.46;
const DRAWING_HEIGHT_RATIO = 0.5;
// In a wide window the title is beside the drawing, which then needs no ground under it.
const WIDE_DRAWING_HEIGHT_RATIO = 0.72;
// The color of the drawn walls, so that the house stands on the ground without a seam.
const GROUND_COLOR = '#1F1149';

/** Fills its parent with `photo`, or with a drawn house at night when there is none to show. */
export function HousePicture({ photo }) {
  const getMediaUrl = useMediaUrl();
  const isWide = useIsWide();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [failedUrl, setFailedUrl] = useState(null);
  const hasPhoto = Boolean(photo) && photo.url !== failedUrl;
  const photoHeight = hasPhoto
    ? Math.max(frame.height, (frame.width * photo.height) / photo.width)
    : 0;

  return (
    <NightGradient
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      {hasPhoto ? (
        <View accessible role="img" aria-label="Photo of your property">
          <Image
            source={{ uri: getMediaUrl(photo.url) }}
            onError={() => setFailedUrl(photo.url)}
            style={{ height: photoHeight, top: (frame.height - photoHeight) * TOP_CROP_RATIO }}
          />
        </View>
      ) : (
        <View aria-hidden style={styles.drawing}>
          <LitHouse
            height={frame.height * (isWide ? WIDE_DRAWING_HEIGHT_RATIO : DRAWING_HEIGHT_RATIO)}
          />
          {!isWide && <View style={styles.ground} />}
        </View>
      )}
    </NightGradient>
  );
}

const styles = StyleSheet.create({
  drawing: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  ground: { alignSelf: 'stretch', height: '28%', backgroundColor: GROUND_COLOR },
});
