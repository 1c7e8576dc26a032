import { Image, StyleSheet } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';

/** Covers its parent with `media`, and reports to `imageStatus` (see `useImageStatus`). */
export function SceneImage({ media, imageStatus }) {
  const getMediaUrl = useMediaUrl();
  return (
    <Image
      testID="scene-image"
      source={{ uri: getMediaUrl(media.url) }}
      fadeDuration={0}
      onLoad={() => imageStatus.markLoaded(media.key)}
      onError={imageStatus.markFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}
