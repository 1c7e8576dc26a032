import { calculateDayLoad, getWeekDates } from './weeks';

const MONDAY = '2026-11-02';
const CREW = { workDays: [1], workStart: '08:00', workEnd: '17:00' };

it('lists seven dates in the week of the clock change', () => {
  expect(getWeekDates(MONDAY)).toEqual([1, 2, 3, 4, 5, 6, 7].map((day) => `2026-11-0${day}`));
});

it.each([
  [0, { dotCount: 0, isOverCapacity: false }],
  [60, { dotCount: 1, isOverCapacity: false }],
  [540, { dotCount: 3, isOverCapacity: false }],
  [555, { dotCount: 3, isOverCapacity: true }],
])('calculates the load of %i minutes in a nine-hour day', (durationMinutes, expected) => {
  expect(calculateDayLoad(MONDAY, [{ durationMinutes }], [CREW])).toEqual(expected);
});
