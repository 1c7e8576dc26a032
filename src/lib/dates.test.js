import { addCalendarDays, formatDate, formatRelativeDate, formatTime } from './dates';

const CHICAGO = 'America/Chicago';

afterEach(() => jest.useRealTimers());

it('formats an instant on its date in the company time zone', () => {
  expect(formatDate('2026-11-03T03:00:00Z', CHICAGO)).toBe('Nov 2, 2026');
});

it.each(['Pacific/Honolulu', 'Pacific/Auckland'])('keeps a calendar date in %s', (timeZone) => {
  expect(formatDate('2026-11-02', timeZone)).toBe('Nov 2, 2026');
});

it.each([
  ['2026-10-30T14:00:00Z', '9:00 AM'],
  ['2026-11-02T15:00:00Z', '9:00 AM'],
  ['2026-11-02T06:05:00Z', '12:05 AM'],
  ['2026-11-02T18:00:00Z', '12:00 PM'],
])('formats %s as %s in Chicago', (instant, expected) => {
  expect(formatTime(instant, CHICAGO)).toBe(expected);
});

it('takes "Tomorrow" from the company time zone', () => {
  jest.useFakeTimers({ now: new Date('2026-11-03T03:00:00Z') });

  expect(formatRelativeDate('2026-11-03', CHICAGO)).toBe('Tomorrow');
});

it('adds calendar days across a daylight saving change', () => {
  expect(addCalendarDays('2026-10-30', 3)).toBe('2026-11-02');
});
