import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';

export const MAX_MESSAGE_LENGTH = 20_000;
export const MAX_ATTACHMENT_COUNT = 20;

export const changeRequestSchema = yup.object({
  body: textSchema.required('Tell us what you would like changed'),
});

export const problemReportSchema = yup.object({
  body: textSchema.required('Tell us what is wrong'),
});
