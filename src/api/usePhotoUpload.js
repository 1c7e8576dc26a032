import { useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { showErrorToast } from './showErrorToast';
import { api } from './api';

/**
 * `pickAndUploadPhoto('camera' | 'library')` resolves to the server's media object. It resolves to
 * null if the user cancels or a step fails; a failure is shown as a toast. `uploadProgress` is the
 * fraction of the file that has been sent, from 0 to 1.
 */
export function usePhotoUpload() {
  const { photos } = useAdapters();
  const [uploadPhoto, { isLoading: isUploading }] = api.useUploadPhotoMutation();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function pickAndUploadPhoto(source) {
    try {
      const photo = await photos.pickPhoto({ source });
      if (!photo) return null;
      setUploadProgress(0);
      return await uploadPhoto({
        formDataPart: photo.formDataPart,
        onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
      }).unwrap();
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  return { pickAndUploadPhoto, isUploading, uploadProgress };
}
