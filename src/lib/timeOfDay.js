/** A time of day is a number of wall-clock minutes after midnight: 570 is 9:30 AM. */

export const MINUTES_PER_DAY = 24 * 60;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** "9:30 AM" */
export function formatTimeOfDay(minuteOfDay) {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  return `${hour % 12 || 12}:${padNumber(minuteOfDay % 60)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "9:30 AM – 11:00 AM" */
export function formatTimeRange(startMinute, endMinute) {
  return `${formatTimeOfDay(startMinute)} – ${formatTimeOfDay(endMinute)}`;
}

/** "2 hr 30 min" */
export function formatDuration(minuteCount) {
  if (minuteCount === 0) return '0 min';
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours && `${hours} hr`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** 570 becomes "09:30". */
export function toIsoTime(minuteOfDay) {
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

/** "09:30" becomes 570. */
export function parseIsoTime(text) {
  const [hour, minute] = text.split(':').map(Number);
  return hour * 60 + minute;
}
