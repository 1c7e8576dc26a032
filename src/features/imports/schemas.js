import * as yup from 'yup';
import { propertySchema } from '../properties/schemas';

export const pinSchema = yup.object({
  coordinates: propertySchema.fields.coordinates.required('Tap the map or paste coordinates'),
});
