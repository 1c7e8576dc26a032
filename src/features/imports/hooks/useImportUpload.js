import { useState } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useUploadClientListMutation } from '../importApi';

const MAX_FILE_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** `onUploaded` receives the new import, whose preview is still pending. */
export function useImportUpload(onUploaded) {
  const { documents } = useAdapters();
  const [uploadClientList, { isLoading: isUploading }] = useUploadClientListMutation();
  const [file, setFile] = useState(null);
  const [error, setError] = useState(null);

  async function uploadFile({ size, formDataPart }) {
    // The server would refuse it too, but only after the phone had spent minutes sending it.
    if (size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      const message = `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`;
      setError({ message });
      return;
    }
    setError(null);
    const result = await uploadClientList({ formDataPart });
    if (result.error) setError(result.error);
    else onUploaded(result.data);
  }

  async function pickAndUploadFile() {
    const pickedFile = await documents.pickSpreadsheet().catch(setError);
    if (!pickedFile) return;
    setFile(pickedFile);
    await uploadFile(pickedFile);
  }

  return { pickAndUploadFile, retryUpload: () => uploadFile(file), isUploading, error };
}
