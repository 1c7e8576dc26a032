import axios from 'axios';
import { createPdfError, PDF_TIMEOUT_MS } from '../pdfDownload';
import { saveFile } from './saveFile';

async function downloadFile({ url, headers, fileName }) {
  const response = await axios
    .get(url, { headers, responseType: 'blob', timeout: PDF_TIMEOUT_MS })
    .catch((cause) => Promise.reject(createPdfError(cause)));
  return { uri: URL.createObjectURL(response.data), fileName };
}

async function shareFile({ uri, fileName }) {
  saveFile(uri, fileName);
}

// There is no Viewer, because phone browsers cannot show a PDF inside a page.
export const pdf = { downloadFile, shareFile };
