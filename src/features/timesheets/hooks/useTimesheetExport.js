import { useCsvExport } from '../../../api/useCsvExport';

/** Returns a function that opens the share sheet with a week's CSV file. */
export function useTimesheetExport() {
  const exportCsv = useCsvExport();

  return (weekStart) =>
    exportCsv({
      path: `/timesheets/csv?date=${weekStart}`,
      fileName: `timesheet-${weekStart}.csv`,
      subject: 'this week',
    });
}
