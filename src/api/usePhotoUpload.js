import { useAdapters } from '../adapters/AdaptersContext';
import { showErrorToast } from './showErrorToast';
import { api } from './api';

/**
 * `pickAndUploadPhoto('camera' | 'library')` resolves to the server's media object. It resolves to
 * null if the user cancels or a step fails; a failure is shown as a toast.
 */
export function usePhotoUpload() {
  const { photos } = useAdapters();
  const [uploadPhoto, { isLoading: isUploading }] = api.useUploadPhotoMutation();

  async function pickAndUploadPhoto(source) {
    try {
      const photo = await photos.pickPhoto({ source });
      return photo ? await uploadPhoto(photo.formDataPart).unwrap() : null;
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  return { pickAndUploadPhoto, isUploading };
}
