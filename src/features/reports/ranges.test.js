import {
  findPreset,
  formatRange,
  getExportFile,
  getPresetRange,
  setFromDate,
  setToDate,
} from './ranges';

const NOVEMBER = { fromDate: '2026-11-01', toDate: '2026-11-30' };

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['thisQuarter', '2026-11-02', '2026-10-01', '2026-12-31'],
  ['lastQuarter', '2027-01-10', '2026-10-01', '2026-12-31'],
  ['thisYear', '2027-01-10', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-01-10', '2026-01-01', '2026-12-31'],
  ['lastTwelveMonths', '2027-01-10', '2026-02-01', '2027-01-31'],
])('resolves %s on %s', (preset, today, fromDate, toDate) => {
  expect(getPresetRange(preset, today)).toEqual({ fromDate, toDate });
});

it.each([
  ['2026-12-10', 'lastMonth'],
  ['2027-03-10', 'custom'],
])('finds the preset of November on %s', (today, expectedPreset) => {
  expect(findPreset(NOVEMBER, today)).toBe(expectedPreset);
});

it('moves the last day along with a later first day', () => {
  expect(setFromDate(NOVEMBER, '2026-12-05')).toEqual({
    fromDate: '2026-12-05',
    toDate: '2026-12-05',
  });
});

it('moves the first day along with an earlier last day', () => {
  expect(setToDate(NOVEMBER, '2026-10-05')).toEqual({
    fromDate: '2026-10-05',
    toDate: '2026-10-05',
  });
});

it.each([
  [{}, 'All time'],
  [NOVEMBER, 'Nov 1 to Nov 30, 2026'],
  [{ fromDate: '2026-11-01', toDate: '2027-01-31' }, 'Nov 1, 2026 to Jan 31, 2027'],
])('formats the range %j', (range, expectedText) => {
  expect(formatRange(range)).toBe(expectedText);
});

it('puts the range in the request and the name of an export', () => {
  expect(getExportFile('sales-tax', NOVEMBER)).toEqual({
    path: '/reports/csv?report=sales-tax&fromDate=2026-11-01&toDate=2026-11-30',
    fileName: 'sales-tax-2026-11-01-to-2026-11-30.csv',
  });
});
