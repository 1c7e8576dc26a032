import { useAdapters } from '../../../adapters/AdaptersContext';
import { useCreateExportArchiveLinkMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { useTimeZone } from '../../../app/useProfile';
import { toCalendarDate } from '../../../lib/dates';

const DOWNLOAD_ERROR = {
  message: "We couldn't download the export. Try again, or download it in your browser.",
};

/** Each action asks for a new link, since a link expires long before its archive does. */
export function useArchiveDownload(archive) {
  const { browser, pdf, server } = useAdapters();
  const timeZone = useTimeZone();
  const [createLink] = useCreateExportArchiveLinkMutation();

  async function createUrl() {
    const { path } = await createLink({ id: archive.id }).unwrap();
    return `${server.baseUrl}${path}`;
  }

  async function shareFile(url) {
    const fileName = `eavelight-${toCalendarDate(archive.createdAt, timeZone)}.zip`;
    // The `pdf` adapter downloads any file into a directory that can be shared.
    const file = await pdf
      .downloadFile({ url, headers: {}, fileName })
      .catch(() => Promise.reject(DOWNLOAD_ERROR));
    await pdf.shareFile({ ...file, type: 'application/zip' });
  }

  return {
    shareArchive: () => createUrl().then(shareFile).catch(showErrorToast),
    openInBrowser: () => createUrl().then(browser.openPage).catch(showErrorToast),
  };
}
