import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';

// A queued item cannot be edited, so the server's limit must be met before it is queued.
const MAX_TEXT_LENGTH = 20_000;
const queuedTextSchema = textSchema.max(MAX_TEXT_LENGTH, 'This is too long to send');

export const reasonSchema = yup.object({ reason: queuedTextSchema.required('Give a reason') });

export const jobNoteSchema = yup.object({ text: queuedTextSchema.required('Write a note') });
