import {
  countDaysUntil,
  formatDate,
  formatRelativeDate,
  formatTime,
  toCalendarDate,
} from '../../lib/dates';

const GROUP_INTERVAL_MS = 5 * 60_000;

function isSameGroup(older, newer) {
  return (
    older.isFromClient === newer.isFromClient &&
    older.sender?.id === newer.sender?.id &&
    new Date(newer.sentAt) - new Date(older.sentAt) < GROUP_INTERVAL_MS
  );
}

/** "1:30 PM" today, and "Nov 2, 1:30 PM" earlier, since the day's label may be off screen. */
export function formatSentTime(sentAt, timeZone) {
  const time = formatTime(sentAt, timeZone);
  const isToday = countDaysUntil(sentAt, timeZone) === 0;
  return isToday ? time : `${formatDate(sentAt, timeZone, 'MMM d')}, ${time}`;
}

/**
 * Describes how each of `messages`, newest first, is drawn. Consecutive messages of one sender
 * share a caption, and only the viewer's newest message has a `receipt`.
 */
export function createMessageRows(messages, { isClientSide, timeZone }) {
  const isOwn = (message) => message.isFromClient === isClientSide;
  const getDay = (message) => message && toCalendarDate(message.sentAt, timeZone);
  const newestOwnMessage = messages.find(isOwn);

  return messages.map((message, index) => {
    const [newer, older] = [messages[index - 1], messages[index + 1]];
    const receipt = message.readAt ? 'Read' : 'Sent';
    return {
      id: message.id,
      message,
      isOwn: isOwn(message),
      dayLabel:
        getDay(older) === getDay(message) ? null : formatRelativeDate(message.sentAt, timeZone),
      hasCaption: !newer || !isSameGroup(message, newer),
      receipt: message === newestOwnMessage ? receipt : null,
    };
  });
}
