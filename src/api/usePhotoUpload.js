import { useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext';
import { showErrorToast } from './showErrorToast';
import { api } from './api';

/**
 * `pickAndUploadPhoto('camera' | 'library')` and `pickAndUploadVideo` resolve to the server's media
 * object. They resolve to null if the user cancels or a step fails; a failure is shown as a toast.
 * `uploadProgress` is the fraction of the file that has been sent, from 0 to 1.
 */
export function usePhotoUpload() {
  const { photos } = useAdapters();
  const [uploadPhoto, photoUpload] = api.useUploadPhotoMutation();
  const [uploadVideo, videoUpload] = api.useUploadVideoMutation();
  const [uploadProgress, setUploadProgress] = useState(0);

  async function pickAndUpload(pickFile, uploadFile, source) {
    try {
      const file = await pickFile({ source });
      if (!file) return null;
      setUploadProgress(0);
      return await uploadFile({
        formDataPart: file.formDataPart,
        onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
      }).unwrap();
    } catch (error) {
      showErrorToast(error);
      return null;
    }
  }

  return {
    pickAndUploadPhoto: (source) => pickAndUpload(photos.pickPhoto, uploadPhoto, source),
    pickAndUploadVideo: (source) => pickAndUpload(photos.pickVideo, uploadVideo, source),
    isUploading: photoUpload.isLoading || videoUpload.isLoading,
    uploadProgress,
  };
}
