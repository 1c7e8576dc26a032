import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';
import { formatCoordinates, hasCoordinates, parseCoordinates } from './coordinates';

function describeInvalidCoordinates({ value }) {
  return /https?:/i.test(value)
    ? "This link doesn't include coordinates. Copy them from your maps app instead."
    : 'Enter latitude and longitude, such as 41.8781, -87.6298';
}

export const addressSchema = yup.object({ address: textSchema.required('Enter an address') });

export const propertySchema = addressSchema.shape({
  coordinates: textSchema.test(
    'coordinates',
    describeInvalidCoordinates,
    (text) => !text || parseCoordinates(text) !== null,
  ),
});

export const NEW_PROPERTY_VALUES = { address: '', coordinates: '', photos: [] };

export function toPropertyFormValues(property) {
  const { address, photos, version } = property;
  const coordinates = hasCoordinates(property) ? formatCoordinates(property) : '';
  return { address, coordinates, photos, version };
}

/** Converts the values that `propertySchema` returns to a request body. */
export function toPropertyBody({ coordinates, photos, ...values }) {
  const { lat, lng } = coordinates ? parseCoordinates(coordinates) : { lat: null, lng: null };
  return { ...values, lat, lng, photoKeys: photos.map((photo) => photo.key) };
}
