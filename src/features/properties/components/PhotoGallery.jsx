import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, Photo, Text, Touchable, useConfirm } from '../../../design-system';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoViewer } from './PhotoViewer';

const REMOVE_CONFIRMATION = {
  title: 'Remove this photo?',
  message: 'It will no longer appear on this property.',
  confirmLabel: 'Remove',
  destructive: true,
};

/** Offered when an uploaded photo has a GPS tag and the property has no pin. */
export const PHOTO_LOCATION_CONFIRMATION = {
  title: "Use the photo's location?",
  message: 'This photo recorded where it was taken. That spot can be the map pin.',
  confirmLabel: 'Use location',
  cancelLabel: 'Not now',
};

/**
 * A grid of `photos`, of which the first is the cover. `onAdd(photo)` follows an upload, and
 * `onChange(photos)` a removal or a new cover. `onDesign(photo)` and `onMeasure(photo)` are
 * optional.
 */
export function PhotoGallery({ photos, onAdd, onChange, onDesign, onMeasure }) {
  const styles = useStyles();
  const confirm = useConfirm();
  const getMediaUrl = useMediaUrl();
  const [viewedIndex, setViewedIndex] = useState(null);
  const isEmpty = photos.length === 0;

  function getActions(photo) {
    const otherPhotos = photos.filter(({ key }) => key !== photo.key);

    async function confirmAndRemove() {
      if (await confirm(REMOVE_CONFIRMATION)) onChange(otherPhotos);
    }

    return [
      onDesign && { label: 'Design', icon: Sparkles, onPress: () => onDesign(photo) },
      onMeasure && { label: 'Measure', icon: Ruler, onPress: () => onMeasure(photo) },
      photo.key !== photos[0].key && {
        label: 'Make cover',
        icon: Star,
        onPress: () => onChange([photo, ...otherPhotos]),
      },
      { label: 'Remove', icon: Trash, tone: 'danger', onPress: confirmAndRemove },
    ].filter(Boolean);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.key} style={styles.cell}>
          <Touchable
            aria-label={index === 0 ? 'View cover photo' : `View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo uri={getMediaUrl(photo.thumbnailUrl)} aspectRatio={1} />
            {index === 0 && (
              <View style={styles.coverLabel}>
                <Text variant="captionStrong" color="onNight">
                  Cover
                </Text>
              </View>
            )}
          </Touchable>
        </View>
      ))}
      <View style={[styles.cell, isEmpty && styles.fullWidthCell]}>
        <AddPhotoTile
          hint={isEmpty && 'Face the house and fit the whole roofline in.'}
          style={isEmpty ? styles.wideTile : styles.squareTile}
          onUpload={onAdd}
        />
      </View>
      {viewedIndex !== null && !isEmpty && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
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
  fullWidthCell: { width: '100%' },
  squareTile: { aspectRatio: 1 },
  wideTile: { minHeight: 132 },
  coverLabel: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.imageScrim,
  },
}));
