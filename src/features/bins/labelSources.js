import { addQuery } from '../../lib/urls';

// Both equal the server's constants of the same names.
export const LABELS_PER_SHEET = 10;
const MAX_LABEL_COUNT = 200;

/** Splits `labelCount` labels into the PDFs that hold them: `[{ offset, labelCount }]`. */
export function listLabelBatches(labelCount) {
  return Array.from({ length: Math.ceil(labelCount / MAX_LABEL_COUNT) }, (_, index) => {
    const offset = index * MAX_LABEL_COUNT;
    return { offset, labelCount: Math.min(labelCount - offset, MAX_LABEL_COUNT) };
  });
}

/** Returns a PDF source for the query `params` of `GET /storage-bins/labels`. */
export function getLabelsPdf(params) {
  return { title: 'Bin labels', path: addQuery('/storage-bins/labels', params) };
}
