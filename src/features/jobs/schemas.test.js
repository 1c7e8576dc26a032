import { findFreeStartMinute, resizeWindow, toBookingBody, toBookingValues } from './schemas';

it("keeps a job's company time when it moves across the clock change", () => {
  const job = { start: '2026-10-30T14:00:00Z', end: '2026-10-30T16:00:00Z' };
  const values = { ...toBookingValues(job, 'America/Chicago'), date: '2026-11-02' };
  expect(toBookingBody(values)).toMatchObject({
    start: '2026-11-02T09:00',
    end: '2026-11-02T11:00',
  });
});

it('ends a window that passes midnight on the next day', () => {
  const body = toBookingBody({ date: '2026-11-30', startMinute: 1380, endMinute: 1500 });
  expect(body.end).toBe('2026-12-01T01:00');
});

it('sends no window without a date', () => {
  expect(toBookingBody({ date: null, startMinute: 540, endMinute: 600 })).toEqual({
    start: null,
    end: null,
  });
});

it('shrinks a window that only held the work', () => {
  expect(resizeWindow({ startMinute: 540, endMinute: 660, durationMinutes: 120 }, 60)).toBe(600);
});

it('keeps a window that has spare time', () => {
  expect(resizeWindow({ startMinute: 540, endMinute: 900, durationMinutes: 120 }, 60)).toBe(900);
});

it.each([
  ['9:00 on an empty day', [], 9],
  ['9:00 after an early job', [[6, 8]], 9],
  ['9:00 if the work ends as the next job starts', [[11, 13]], 9],
  ['the end of a job at 9:00', [[8, 11]], 11],
  [
    'the first gap that is long enough',
    [
      [12, 14],
      [9, 11],
      [16, 17],
    ],
    14,
  ],
  ['9:00 on a full day', [[8, 20]], 9],
])('proposes %s for two hours of work', (description, bookedHours, expectedHour) => {
  const bookings = bookedHours.map(([start, end]) => ({
    startMinute: start * 60,
    endMinute: end * 60,
  }));

  expect(findFreeStartMinute(bookings, 120)).toBe(expectedHour * 60);
});
