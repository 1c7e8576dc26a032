import { useDispatch } from 'react-redux';
import { useAdapters } from '../adapters/AdaptersContext';
import { showToast } from '../design-system';

/**
 * Returns a function that opens the share sheet with the CSV file at the API's `path`.
 * `subject`, such as "this week", names the file in the message after a failure.
 */
export function useCsvExport() {
  // The `pdf` adapter downloads any authorized file into a directory that can be shared.
  const { pdf, server } = useAdapters();
  const dispatch = useDispatch();

  return async function exportCsv({ path, fileName, subject }) {
    try {
      const file = await dispatch((thunkDispatch, getState, { apiClient }) =>
        pdf.downloadFile({
          url: `${server.baseUrl}${path}`,
          headers: apiClient.getAuthorizationHeader(),
          fileName,
        }),
      );
      await pdf.shareFile({ ...file, type: 'text/csv' });
    } catch {
      const message = `We couldn't export ${subject}. Check your connection and try again.`;
      showToast({ tone: 'danger', message });
    }
  };
}
