import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { View } from 'react-native';
import { usePhotoUpload } from '../../../api/usePhotoUpload';
import {
  createThemedStyles,
  ProgressMeter,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** Picks and uploads a photo, then calls `onUpload(photo)`. `hint` is a second line of text. */
export function AddPhotoTile({ hint, onUpload, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const { pickAndUploadPhoto, isUploading, uploadProgress } = usePhotoUpload();

  async function addPhoto(source) {
    const photo = await pickAndUploadPhoto(source);
    if (photo) onUpload(photo);
  }

  return (
    <>
      {isUploading ? (
        <View style={[styles.tile, style]}>
          <Text variant="captionStrong" color="primary">
            Uploading…
          </Text>
          <ProgressMeter label="Uploading photo" value={uploadProgress} style={styles.progress} />
        </View>
      ) : (
        <Touchable
          aria-label="Add photo"
          style={[styles.tile, style]}
          onPress={() => setIsSourceSheetOpen(true)}
        >
          <Camera size={24} color={colors.primary} />
          <Text variant="label" color="primary" align="center">
            Add photo
          </Text>
          {Boolean(hint) && (
            <Text variant="footnote" color="textSecondary" align="center">
              {hint}
            </Text>
          )}
        </Touchable>
      )}
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelect={addPhoto}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  progress: { width: '70%', backgroundColor: colors.surface },
}));
