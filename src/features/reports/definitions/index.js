import { agingReport } from './aging';
import { crewHoursReport } from './crewHours';
import { revenueReport } from './revenue';
import { salesTaxReport } from './salesTax';
import { winRateReport } from './winRate';

/**
 * The reports, by their names in the API. Each has:
 *
 * - `title`, `subtitle`, `icon` and `tone`; `basis`, which says what it counts; `defaultPreset`
 * - `endpoint` and `recordsEndpoint`
 * - `hasRecords(report)`, and `empty`, the EmptyView props for a range without any
 * - `Figures`, which takes `report` and `openRecords(title, filters?, range?)`
 * - `renderRecord(record, filters)`, and `summarizeRecords(report, filters)`, which returns the
 *   `headline` and `caption` of the figure that those records add up to
 */
export const REPORTS = {
  revenue: revenueReport,
  aging: agingReport,
  'sales-tax': salesTaxReport,
  'win-rate': winRateReport,
  'crew-hours': crewHoursReport,
};
