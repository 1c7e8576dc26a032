import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, Notice, Photo, Touchable } from '../../../design-system';
import { PhotoViewer } from '../../properties/components/PhotoViewer';
import { ATTACHMENT_WIDTH } from './Bubble';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

function getAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height || MAX_ASPECT_RATIO, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** One photo at its own shape, or several as a grid of squares. A press opens the viewer. */
export function PhotoGrid({ photos }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const [viewedIndex, setViewedIndex] = useState(null);
  const isSingle = photos.length === 1;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={isSingle ? 'Open photo' : `Open photo ${index + 1} of ${photos.length}`}
          onPress={() => setViewedIndex(index)}
          style={styles.cell}
        >
          <Photo
            uri={getMediaUrl(photo.thumbnailUrl)}
            aspectRatio={isSingle ? getAspectRatio(photo) : 1}
            radius={0}
          />
        </Touchable>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          getActions={() => []}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

export function VideoAttachment({ video }) {
  const styles = useStyles();
  const { VideoPlayer } = useAdapters();
  const getMediaUrl = useMediaUrl();
  // The signed URL changes every hour, and a new `uri` would restart playback.
  const [playedUrl, setPlayedUrl] = useState(video.url);
  const [hasFailed, setHasFailed] = useState(false);

  function retryPlayback() {
    setPlayedUrl(video.url);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <Notice
          tone="warning"
          message="This video couldn't be played."
          action={{ label: 'Retry', onPress: retryPlayback }}
        />
      </View>
    );
  }
  return (
    <VideoPlayer
      uri={getMediaUrl(playedUrl)}
      label="Video"
      onError={() => setHasFailed(true)}
      style={[styles.video, { aspectRatio: getAspectRatio(video) }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => {
  const frame = { width: ATTACHMENT_WIDTH, borderRadius: radii.card, overflow: 'hidden' };
  return {
    grid: { ...frame, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
    cell: { flexBasis: '45%', flexGrow: 1 },
    video: { ...frame, backgroundColor: colors.nightStart },
    failure: { width: ATTACHMENT_WIDTH },
  };
});
