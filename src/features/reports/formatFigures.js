import { formatPercent, formatQuantity } from '../../lib/numbers';

/** 750 -> "12.5 hr" */
export function formatHours(minutes) {
  return `${formatQuantity(Math.round(minutes / 6) / 10)} hr`;
}

/** `winRate` is null until a lead has been won or lost. */
export function formatWinRate(winRate) {
  return winRate === null ? '–' : formatPercent(winRate);
}

/** Returns Badge props, such as `{ label: '8% over', tone: 'warning' }`. */
export function describeVariance({ workedMinutes, estimatedMinutes }) {
  const percent = Math.round((Math.abs(workedMinutes - estimatedMinutes) / estimatedMinutes) * 100);
  if (percent === 0) return { label: 'On estimate', tone: 'success' };
  return workedMinutes > estimatedMinutes
    ? { label: `${formatPercent(percent)} over`, tone: 'warning' }
    : { label: `${formatPercent(percent)} under`, tone: 'success' };
}
