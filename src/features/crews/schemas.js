import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';
import { parseIsoTime, toIsoTime } from '../../lib/timeOfDay';
import { formatCoordinates, hasCoordinates, parseCoordinates } from '../properties/coordinates';
import { propertySchema } from '../properties/schemas';
import { CREW_COLOURS } from './crewColours';

export const crewSchema = propertySchema.pick(['coordinates']).shape({
  name: textSchema.required('Enter a name'),
  workDays: yup.array().min(1, 'Choose at least one day'),
  workEnd: yup.number().moreThan(yup.ref('workStart'), 'The day must end after it starts'),
});

export const schedulingSettingsSchema = yup.object({ sendVisitEmails: yup.boolean() });

export function createCrewFormValues(existingCrews) {
  const usedColours = existingCrews.map((crew) => crew.colour);
  return {
    name: '',
    colour: Object.keys(CREW_COLOURS).find((colour) => !usedColours.includes(colour)) ?? 'violet',
    memberIds: [],
    workDays: [1, 2, 3, 4, 5, 6],
    workStart: 8 * 60,
    workEnd: 17 * 60,
    coordinates: '',
  };
}

export function toCrewFormValues(crew) {
  const { name, colour, memberIds, workDays, version } = crew;
  return {
    name,
    colour,
    memberIds,
    workDays,
    version,
    workStart: parseIsoTime(crew.workStart),
    workEnd: parseIsoTime(crew.workEnd),
    coordinates: hasCoordinates(crew) ? formatCoordinates(crew) : '',
  };
}

/** Converts the values that `crewSchema` returns to a request body. */
export function toCrewBody({ coordinates, workStart, workEnd, ...values }) {
  const { lat, lng } = coordinates ? parseCoordinates(coordinates) : { lat: null, lng: null };
  return { ...values, lat, lng, workStart: toIsoTime(workStart), workEnd: toIsoTime(workEnd) };
}
