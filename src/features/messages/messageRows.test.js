import { createMessage } from '../../../dev/testing/messageRecords';
import { createMessageRows, formatSentTime } from './messageRows';

function createOfficeRows(...messageFields) {
  const options = { isClientSide: false, timeZone: 'America/Chicago' };
  return createMessageRows(messageFields.map(createMessage), options);
}

it("starts a day at the company's midnight", () => {
  const rows = createOfficeRows(
    { sentAt: '2020-11-03T06:10:00Z' },
    { sentAt: '2020-11-03T05:50:00Z' },
    { sentAt: '2020-11-02T20:00:00Z' },
  );

  expect(rows.map((row) => row.dayLabel)).toEqual(['Nov 3, 2020', null, 'Nov 2, 2020']);
});

it("captions only the last of one sender's consecutive messages", () => {
  const rows = createOfficeRows({}, {}, { isFromClient: false });

  expect(rows.map((row) => row.hasCaption)).toEqual([true, false, true]);
});

it("gives a receipt only to the viewer's newest message", () => {
  const readMessage = { isFromClient: false, readAt: '2026-11-02T16:00:00Z' };

  const rows = createOfficeRows({}, readMessage, readMessage);

  expect(rows.map((row) => row.receipt)).toEqual([null, 'Read', null]);
});

it("names the day in an earlier day's caption", () => {
  expect(formatSentTime('2020-11-02T20:00:00Z', 'America/Chicago')).toBe('Nov 2, 2:00 PM');
});
