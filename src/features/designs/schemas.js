import * as yup from 'yup';
import { formatFeet } from '../measurements/lengths';
import { lengthSchema } from '../measurements/schemas';

const MAX_TREE_FEET = 200;

const treeLengthSchema = lengthSchema.max(
  MAX_TREE_FEET,
  `Enter at most ${formatFeet(MAX_TREE_FEET)}`,
);

export const treeSchema = yup.object({
  heightFeet: treeLengthSchema,
  circumferenceFeet: treeLengthSchema,
});
