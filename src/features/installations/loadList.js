import { toCalendarDate } from '../../lib/dates';
import { getLightTypeLabel } from '../../lib/lightTypes';
import { formatQuantity } from '../../lib/numbers';
import { formatDesignTitle } from '../designs/describeDesign';

/** "Warm white C9", or "C9" for a cut from a measurement, which has no colour. */
export function formatLights(cut) {
  return cut.colour ? formatDesignTitle(cut) : getLightTypeLabel(cut.lightType);
}

export function formatBulbCount({ lightType, bulbCount }) {
  return `${formatQuantity(bulbCount)} ${lightType === 'icicle' ? 'drops' : 'bulbs'}`;
}

/** Returns `[{ diameter, count }]`, smallest first. */
export function countWreaths(diameters) {
  return [...new Set(diameters)]
    .sort((first, second) => first - second)
    .map((diameter) => ({
      diameter,
      count: diameters.filter((other) => other === diameter).length,
    }));
}

function sumLights(cuts) {
  const lightsByTitle = new Map();
  for (const cut of cuts) {
    const title = formatLights(cut);
    const { cutFeet = 0, bulbCount = 0 } = lightsByTitle.get(title) ?? {};
    lightsByTitle.set(title, {
      title,
      lightType: cut.lightType,
      cutFeet: cutFeet + cut.cutFeet,
      bulbCount: bulbCount + cut.bulbCount,
    });
  }
  return [...lightsByTitle.values()];
}

/** Returns the jobs on `date` that are neither done nor cancelled. */
export function listOpenJobs(scheduleItems, date, timeZone) {
  return scheduleItems
    .map(({ job }) => job)
    .filter(({ status }) => status === 'scheduled' || status === 'in_progress')
    .filter(({ start }) => start && toCalendarDate(start, timeZone) === date);
}

/** Returns each bin once with a job that needs it, in shelf order for one walk through storage. */
function listBins(stops) {
  return stops
    .filter(({ job }) => job.type !== 'service')
    .flatMap(({ job, bins = [] }) => bins.map((bin) => ({ bin, job })))
    .filter(({ bin }, index, entries) => entries.findIndex((entry) => entry.bin === bin) === index)
    .sort((first, second) =>
      first.bin.shelf.localeCompare(second.bin.shelf, 'en', { numeric: true }),
    );
}

/** Sums what a truck needs for `jobs`. Only installs take lights; a takedown takes its bin. */
export function buildLoadList(jobs, installations) {
  const stops = jobs.map((job) => ({
    job,
    ...installations.find(({ propertyId }) => propertyId === job.propertyId),
  }));
  const installs = stops.filter(({ job }) => job.type === 'install');
  // Two visits to one property share its cut list.
  const cutLists = [...new Set(installs.map(({ cutList }) => cutList).filter(Boolean))];

  return {
    lights: sumLights(cutLists.flatMap(({ cuts }) => cuts)),
    clipCount: cutLists.reduce((sum, { clipCount }) => sum + clipCount, 0),
    wreaths: countWreaths(cutLists.flatMap(({ wreathDiameters }) => wreathDiameters)),
    bins: listBins(stops),
    ladderStops: stops.filter(({ details }) => details?.ladderNotes),
    unmeasuredJobs: installs.filter(({ cutList }) => !cutList).map(({ job }) => job),
  };
}
