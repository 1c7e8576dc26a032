import * as yup from 'yup';
import { textSchema } from '../../forms/fieldSchemas';

export const EMPTY_APPROVAL = { method: 'draw', signature: { name: '', strokes: [] } };

const signatureSchema = yup.object({
  name: textSchema.required('Enter your full name'),
  strokes: yup.array(),
});

/** The server draws a signature without strokes as the typed name. */
export const approvalSchema = yup.object({
  method: yup.string().oneOf(['draw', 'type']),
  signature: signatureSchema.when('method', ([method], schema) =>
    schema.shape({
      strokes:
        method === 'draw'
          ? yup.array().min(1, 'Draw your signature, or choose Type')
          : yup.array().transform(() => []),
    }),
  ),
});

export const declineSchema = yup.object({ reason: yup.string().trim() });
