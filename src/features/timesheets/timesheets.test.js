import { buildCorrection, getCorrectionValues } from './correctionForm';
import { describeCorrection, describeFlags, formatClockPeriod, formatWeek } from './describeEntry';

const TIME_ZONE = 'America/Chicago';
const ENTRY = { clockIn: '2026-11-03T15:02:41Z', clockOut: null, version: 2, flags: [] };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-11-10T15:00:00Z') });
});

it('shows the year of an entry in another year', () => {
  expect(formatClockPeriod({ clockIn: '2025-11-04T15:02:00Z' }, TIME_ZONE)).toBe(
    'Tue, Nov 4, 2025, 9:02 AM',
  );
});

it.each([
  ['2026-11-02', 'Nov 2 – Nov 8'],
  ['2025-11-03', 'Nov 3 – Nov 9, 2025'],
])('formats the week of %s as "%s"', (weekStart, expectedText) => {
  expect(formatWeek(weekStart, TIME_ZONE)).toBe(expectedText);
});

it.each([
  [450, 'Clocked in 450 m from the job.'],
  [3700, 'Clocked in 2.3 mi from the job.'],
])('describes a clock-in from %i meters away', (distanceMeters, expectedText) => {
  expect(describeFlags({ ...ENTRY, flags: ['too_far'], distanceMeters })).toBe(expectedText);
});

it('describes a forgotten clock-out that has no flag', () => {
  expect(describeFlags({ ...ENTRY, isForgotten: true })).toBe('Never clocked out.');
});

it('shows the date of a clock-out on a later day', () => {
  const period = formatClockPeriod({ ...ENTRY, clockOut: '2026-11-04T06:30:00Z' }, TIME_ZONE);

  expect(period).toBe('Tue, Nov 3, 9:02 AM – Wed, Nov 4, 12:30 AM');
});

it('sends only the changed time, as a wall-clock time', () => {
  const values = { ...getCorrectionValues(ENTRY, TIME_ZONE), clockOut: 17 * 60, reason: 'Forgot' };

  expect(buildCorrection(values, ENTRY, TIME_ZONE)).toEqual({
    clockOut: '2026-11-03T17:00',
    reason: 'Forgot',
    version: 2,
  });
});

it('lists only the times that a correction changed', () => {
  const audit = {
    previousClockIn: ENTRY.clockIn,
    clockIn: ENTRY.clockIn,
    previousClockOut: null,
    clockOut: '2026-11-03T23:00:00Z',
  };

  expect(describeCorrection(audit, TIME_ZONE)).toEqual([
    'Clock-out: Tue, Nov 3, 5:00 PM (was none)',
  ]);
});
