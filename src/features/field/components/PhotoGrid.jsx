import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Touchable } from '../../../design-system';
import { MediaPhoto } from '../../properties/components/MediaPhoto';
import { PhotoViewer } from '../../properties/components/PhotoViewer';

/**
 * Thumbnails that open the viewer. `renderBadge(photo)` is drawn on a thumbnail, and
 * `getTileProps(photo)` overrides the props of its Touchable.
 */
export function PhotoGrid({
  photos,
  PhotoComponent = MediaPhoto,
  renderBadge,
  getTileProps,
  getActions = () => [],
}) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState(null);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.key} style={styles.cell}>
          <Touchable
            aria-label={`Photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
            {...getTileProps?.(photo)}
          >
            <PhotoComponent photo={photo} isThumbnail aspectRatio={1} />
            <View style={styles.badge}>{renderBadge?.(photo)}</View>
          </Touchable>
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          PhotoComponent={PhotoComponent}
          getActions={getActions}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  // Badge tints are translucent in the dark theme, so they need an opaque ground on a photo.
  badge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
