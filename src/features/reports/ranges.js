/** A range is `{ fromDate, toDate }`, two calendar dates that are both included, or `{}` for all time. */
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { addCalendarDays, formatDate } from '../../lib/dates';
import { addQuery } from '../../lib/urls';

export const CUSTOM_PRESET = 'custom';
export const ALL_TIME_PRESET = 'allTime';
export const DEFAULT_PRESET = 'lastTwelveMonths';

// A preset spans `monthCount` months, from `monthOffset` months after `getStart(today)`.
const PRESETS = {
  thisMonth: { label: 'This month', getStart: startOfMonth, monthOffset: 0, monthCount: 1 },
  lastMonth: { label: 'Last month', getStart: startOfMonth, monthOffset: -1, monthCount: 1 },
  thisQuarter: { label: 'This quarter', getStart: startOfQuarter, monthOffset: 0, monthCount: 3 },
  lastQuarter: { label: 'Last quarter', getStart: startOfQuarter, monthOffset: -3, monthCount: 3 },
  thisYear: { label: 'This year', getStart: startOfYear, monthOffset: 0, monthCount: 12 },
  lastYear: { label: 'Last year', getStart: startOfYear, monthOffset: -12, monthCount: 12 },
  [DEFAULT_PRESET]: {
    label: 'Last 12 months',
    getStart: startOfMonth,
    monthOffset: -11,
    monthCount: 12,
  },
};

export const PRESET_OPTIONS = [
  ...Object.entries(PRESETS).map(([value, { label }]) => ({ value, label })),
  { value: ALL_TIME_PRESET, label: 'All time' },
  { value: CUSTOM_PRESET, label: 'Choose dates' },
];

export function getPresetRange(preset, today) {
  if (preset === ALL_TIME_PRESET) return {};
  const { getStart, monthOffset, monthCount } = PRESETS[preset];
  const start = addMonths(getStart(parseISO(today)), monthOffset);
  return {
    fromDate: format(start, 'yyyy-MM-dd'),
    toDate: addCalendarDays(format(addMonths(start, monthCount), 'yyyy-MM-dd'), -1),
  };
}

/** Returns the preset that spans exactly `range`, or else `CUSTOM_PRESET`. */
export function findPreset(range, today) {
  const matchingPreset = Object.keys(PRESETS).find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, today);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
  return matchingPreset ?? CUSTOM_PRESET;
}

/** Returns `range` with a new first day. A last day before it moves along. */
export function setFromDate(range, fromDate) {
  return { fromDate, toDate: range.toDate < fromDate ? fromDate : range.toDate };
}

/** Returns `range` with a new last day. A first day after it moves along. */
export function setToDate(range, toDate) {
  return { fromDate: range.fromDate > toDate ? toDate : range.fromDate, toDate };
}

/** "Nov 1 to Dec 31, 2026" or "All time" */
export function formatRange({ fromDate, toDate }) {
  if (!fromDate) return 'All time';
  if (fromDate === toDate) return formatDate(fromDate);
  const isOneYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatDate(fromDate, undefined, isOneYear ? 'MMM d' : undefined)} to ${formatDate(toDate)}`;
}

/** Returns the `path` and `fileName` of a CSV file that covers the range in its query `params`. */
export function getRangeFile(path, fileStem, params) {
  const { fromDate, toDate } = params;
  const nameParts = [fileStem, fromDate, toDate && `to-${toDate}`].filter(Boolean);
  return { path: addQuery(path, params), fileName: `${nameParts.join('-')}.csv` };
}

/** Returns the `path` and `fileName` of a report's CSV file. */
export function getExportFile(reportName, { fromDate, toDate }) {
  return getRangeFile('/reports/csv', reportName, { report: reportName, fromDate, toDate });
}
