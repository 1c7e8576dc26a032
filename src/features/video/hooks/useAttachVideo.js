import { useState } from 'react';
import { api } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast } from '../../../design-system';
import { useRequest } from '../../documents/hooks/useRequest';

/** Uploads the exported `video` and attaches it to `design`. */
export function useAttachVideo(design, video) {
  const { runMutation } = useRequest();
  const [status, setStatus] = useState('idle');

  async function attachVideo() {
    setStatus('uploading');
    try {
      const { formDataPart } = video;
      const media = await runMutation(api.endpoints.uploadVideo, { formDataPart });
      await runMutation(api.endpoints.attachDesignVideo, {
        id: design.id,
        body: { videoKey: media.key, renderId: design.renderId },
      });
      setStatus('attached');
      showToast({ tone: 'success', message: 'Video attached to the design' });
    } catch (error) {
      setStatus('idle');
      showErrorToast(error);
    }
  }

  return { attachVideo, isUploading: status === 'uploading', isAttached: status === 'attached' };
}
