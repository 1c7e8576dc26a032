import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createPdfError, PDF_TIMEOUT_MS } from '../pdfDownload';
import { NativePdfViewer } from './NativePdfViewer';

const { fs } = ReactNativeBlobUtil;

async function downloadFile({ url, headers, fileName }) {
  const path = `${fs.dirs.CacheDir}/${fileName}`;
  const response = await ReactNativeBlobUtil.config({ path, timeout: PDF_TIMEOUT_MS })
    .fetch('GET', url, headers)
    .catch((cause) => Promise.reject(createPdfError(cause)));
  if (response.info().status !== 200) {
    await fs.unlink(path);
    throw createPdfError();
  }
  return { uri: `file://${path}`, fileName };
}

async function shareFile({ uri, type = 'application/pdf' }) {
  await Share.open({ url: uri, type, failOnCancel: false });
}

export const pdf = { downloadFile, shareFile, Viewer: NativePdfViewer };
