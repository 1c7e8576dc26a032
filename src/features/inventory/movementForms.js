import { api } from '../../api/api';
import { adjustmentSchema, singleLocationSchema, transferSchema } from './schemas';

/** What differs between the forms of `StockMovementScreen`, by movement kind. */
export const MOVEMENT_FORMS = {
  transfer: {
    title: 'Transfer stock',
    endpoint: api.endpoints.recordTransfer,
    schema: transferSchema,
    locationFields: [
      { name: 'fromLocationId', label: 'From' },
      { name: 'toLocationId', label: 'To' },
    ],
    qtyLabel: 'Quantity',
    submitLabel: 'Transfer',
    successMessage: 'Stock transferred',
  },
  receipt: {
    title: 'Receive stock',
    endpoint: api.endpoints.recordReceipt,
    schema: singleLocationSchema,
    locationFields: [{ name: 'locationId', label: 'Location' }],
    qtyLabel: 'Quantity',
    notePlaceholder: 'Supplier or order number',
    submitLabel: 'Add to stock',
    successMessage: 'Stock received',
  },
  adjustment: {
    title: 'Count stock',
    endpoint: api.endpoints.recordAdjustment,
    schema: adjustmentSchema,
    locationFields: [{ name: 'locationId', label: 'Location' }],
    qtyLabel: 'Counted quantity',
    qtyHint: 'Replaces the quantity on hand at this location.',
    notePlaceholder: 'Damaged, lost or miscounted',
    submitLabel: 'Save count',
    successMessage: 'Count saved',
  },
};
