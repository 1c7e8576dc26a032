import { saveFile } from './saveFile';

async function openShareSheet(content) {
  try {
    await navigator.share(content);
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') {
      return 'cancelled';
    }
    throw error;
  }
}

async function shareLink({ title, message, url }) {
  if (navigator.share) {
    return openShareSheet({ title, text: message, url });
  }
  await navigator.clipboard.writeText(url);
  return 'copied';
}

/** `file` is `{ uri, formDataPart }`. A browser that cannot share files downloads it. */
async function shareFile({ title, file }) {
  const files = [file.formDataPart];
  if (navigator.canShare?.({ files })) {
    return openShareSheet({ title, files });
  }
  saveFile(file.uri, file.formDataPart.name);
  return 'saved';
}

export const share = { shareLink, shareFile };
