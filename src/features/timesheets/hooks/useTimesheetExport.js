import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { showToast } from '../../../design-system';

/** Returns a function that opens the share sheet with a week's CSV file. */
export function useTimesheetExport() {
  // The `pdf` adapter downloads any authorized file into a directory that can be shared.
  const { pdf, server } = useAdapters();
  const dispatch = useDispatch();

  return async function exportTimesheet(weekStart) {
    try {
      const file = await dispatch((thunkDispatch, getState, { apiClient }) =>
        pdf.downloadFile({
          url: `${server.baseUrl}/timesheets/csv?date=${weekStart}`,
          headers: apiClient.getAuthorizationHeader(),
          fileName: `timesheet-${weekStart}.csv`,
        }),
      );
      await pdf.shareFile({ ...file, type: 'text/csv' });
    } catch {
      const message = "We couldn't export this week. Check your connection and try again.";
      showToast({ tone: 'danger', message });
    }
  };
}
