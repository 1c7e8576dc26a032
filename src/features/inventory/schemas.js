import * as yup from 'yup';
import { createNumberSchema, textSchema } from '../../forms/fieldSchemas';
import { parseQuantity } from '../../lib/numbers';

const MAX_QTY = 1_000_000;
const WHOLE_NUMBER_MESSAGE = 'Enter a whole number';

const countSchema = createNumberSchema(parseQuantity, WHOLE_NUMBER_MESSAGE)
  .integer(WHOLE_NUMBER_MESSAGE)
  .min(0, 'Enter 0 or more')
  .max(MAX_QTY, 'Enter 1,000,000 or less');
const movedQtySchema = countSchema.min(1, 'Enter 1 or more').required('Enter a quantity');
const itemIdSchema = yup.string().required('Choose an item');
const locationIdSchema = yup.string().required('Choose a location');

export const itemSchema = yup.object({
  name: textSchema.required('Enter a name'),
  sku: textSchema,
  unit: textSchema.required('Enter a unit'),
  lowStockQty: countSchema,
});

export const locationSchema = yup.object({ name: textSchema.required('Enter a name') });

/** For a receipt or a usage. */
export const singleLocationSchema = yup.object({
  itemId: itemIdSchema,
  locationId: locationIdSchema,
  qty: movedQtySchema,
});

export const adjustmentSchema = singleLocationSchema.shape({
  qty: countSchema.required('Enter what you counted'),
});

export const transferSchema = yup.object({
  itemId: itemIdSchema,
  fromLocationId: locationIdSchema,
  toLocationId: locationIdSchema.notOneOf(
    [yup.ref('fromLocationId')],
    'Choose two different locations',
  ),
  qty: movedQtySchema,
});
