import Camera from 'lucide-react-native/icons/camera';
import Focus from 'lucide-react-native/icons/focus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { View } from 'react-native';
import { useAddPropertyPhotoMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { usePhotoUpload } from '../../../api/usePhotoUpload';
import {
  Button,
  createThemedStyles,
  EmptyView,
  Notice,
  Photo,
  ScrollContent,
  Section,
  StickyFooter,
  Touchable,
} from '../../../design-system';
import { PhotoSourceSheet } from '../../properties/components/PhotoSourceSheet';

/** Picks or adds a photo of `property`, and calls `onSelect(media)`. `children` follow the photos. */
export function PhotoChooser({ property, onSelect, children }) {
  const styles = useStyles();
  const getMediaUrl = useMediaUrl();
  const { pickAndUploadPhoto, isUploading } = usePhotoUpload();
  const [addPropertyPhoto, { isLoading: isAttaching }] = useAddPropertyPhotoMutation();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const { photos } = property;
  const isAdding = isUploading || isAttaching;

  async function addPhoto(source) {
    const photo = await pickAndUploadPhoto(source);
    if (!photo) return;
    const { error } = await addPropertyPhoto({ id: property.id, body: { key: photo.key } });
    if (error) showErrorToast(error);
    else onSelect(photo);
  }

  return (
    <>
      <ScrollContent>
        {photos.length === 0 ? (
          <EmptyView
            compact
            icon={Images}
            title="No photos yet"
            message="Add a photo of the front of the house."
          />
        ) : (
          <Section title="Choose a photo">
            <View style={styles.grid}>
              {photos.map((photo, index) => (
                <Touchable
                  key={photo.key}
                  aria-label={`Photo ${index + 1}`}
                  onPress={() => onSelect(photo)}
                  style={photos.length === 1 ? styles.fullTile : styles.halfTile}
                >
                  <Photo
                    uri={getMediaUrl(photos.length === 1 ? photo.url : photo.thumbnailUrl)}
                    aspectRatio={4 / 3}
                  />
                </Touchable>
              ))}
            </View>
          </Section>
        )}
        {children}
        <Notice
          icon={Focus}
          title="Shoot straight on"
          message="Stand well back, face the middle of the house and hold the phone level. Get the whole roofline and a door in the picture."
        />
      </ScrollContent>
      <StickyFooter>
        <Button
          label={isAdding ? 'Uploading photo' : 'Add a photo'}
          icon={Camera}
          variant={photos.length === 0 ? 'primary' : 'secondary'}
          loading={isAdding}
          onPress={() => setIsSourceSheetOpen(true)}
        />
      </StickyFooter>
      <PhotoSourceSheet
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
        onSelect={addPhoto}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  fullTile: { width: '100%' },
  halfTile: { width: '48.3%' },
}));
