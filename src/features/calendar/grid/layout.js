/** The time grid's geometry, in points from the top left of its day columns. */
import { MINUTES_PER_DAY } from '../../../lib/timeOfDay';

export const GUTTER_WIDTH = 44;
export const GRID_RIGHT_MARGIN = 8;

const SNAP_MINUTES = 15;
const DEFAULT_START_HOUR = 7;
const DEFAULT_END_HOUR = 19;
// A shorter job is drawn this long, so that its name fits.
const MIN_BLOCK_MINUTES = 30;

function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

function getBlockEndMinute({ startMinute, endMinute }) {
  return Math.max(Math.min(endMinute, MINUTES_PER_DAY), startMinute + MIN_BLOCK_MINUTES);
}

/**
 * Puts one day's overlapping jobs side by side. Returns `{ job, lane, laneCount }` for each, where
 * `laneCount` is shared by a chain of overlapping jobs.
 */
export function assignLanes(jobs) {
  const groups = [];
  for (const job of [...jobs].sort((a, b) => a.startMinute - b.startMinute)) {
    const isFree = (laneEndMinute) => laneEndMinute <= job.startMinute;
    if (groups.length === 0 || groups.at(-1).laneEndMinutes.every(isFree)) {
      groups.push({ laneEndMinutes: [], entries: [] });
    }
    const { laneEndMinutes, entries } = groups.at(-1);
    const freeLane = laneEndMinutes.findIndex(isFree);
    const lane = freeLane === -1 ? laneEndMinutes.length : freeLane;
    laneEndMinutes[lane] = getBlockEndMinute(job);
    entries.push({ job, lane });
  }
  return groups.flatMap(({ laneEndMinutes, entries }) =>
    entries.map((entry) => ({ ...entry, laneCount: laneEndMinutes.length })),
  );
}

/** The grid is wider than `availableWidth` if a lane would be narrower than `minLaneWidth`. */
export function layOutGrid({ dates, jobsByDate, availableWidth, hourHeight, minLaneWidth }) {
  const entries = dates.flatMap((date, dayIndex) =>
    assignLanes(jobsByDate[date] ?? []).map((entry) => ({ ...entry, dayIndex })),
  );
  const startHour = Math.min(
    DEFAULT_START_HOUR,
    ...entries.map(({ job }) => Math.floor(job.startMinute / 60)),
  );
  const endHour = Math.max(
    DEFAULT_END_HOUR,
    ...entries.map(({ job }) => Math.ceil(getBlockEndMinute(job) / 60)),
  );
  const maxLaneCount = Math.max(1, ...entries.map((entry) => entry.laneCount));
  const dayWidth = Math.max(availableWidth / dates.length, maxLaneCount * minLaneWidth);
  const grid = {
    dates,
    startHour,
    endHour,
    hourHeight,
    dayWidth,
    width: dayWidth * dates.length,
    height: (endHour - startHour) * hourHeight,
  };
  const blocks = entries.map((entry) => ({ job: entry.job, frame: getBlockFrame(grid, entry) }));
  return { ...grid, blocks };
}

export function getMinuteOffset({ startHour, hourHeight }, minuteOfDay) {
  return (minuteOfDay / 60 - startHour) * hourHeight;
}

export function getBlockFrame(grid, { job, dayIndex, lane = 0, laneCount = 1 }) {
  const width = grid.dayWidth / laneCount;
  const top = getMinuteOffset(grid, job.startMinute);
  const height = getMinuteOffset(grid, getBlockEndMinute(job)) - top;
  return { left: dayIndex * grid.dayWidth + lane * width, top, width, height };
}

export function findBlockAt({ blocks }, { x, y }) {
  return blocks.find(
    ({ frame: { left, top, width, height } }) =>
      x >= left && x < left + width && y >= top && y < top + height,
  );
}

/** Returns `job` on the day under the pointer, and moved by `translationY` in quarter hours. */
export function moveJob(grid, job, { x, translationY }) {
  const stepCount = Math.round(((translationY / grid.hourHeight) * 60) / SNAP_MINUTES);
  const startMinute = clamp(
    job.startMinute + stepCount * SNAP_MINUTES,
    grid.startHour * 60,
    Math.min(grid.endHour * 60, MINUTES_PER_DAY) - SNAP_MINUTES,
  );
  return {
    ...job,
    date: grid.dates[clamp(Math.floor(x / grid.dayWidth), 0, grid.dates.length - 1)],
    startMinute,
    endMinute: startMinute + job.endMinute - job.startMinute,
  };
}

export function isSameSlot(first, second) {
  return first.date === second.date && first.startMinute === second.startMinute;
}
