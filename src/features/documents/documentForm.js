/** Converts between an estimate or invoice, the editor's form values and a request body. */
import { percentSchema, taxRateSchema } from '../../forms/fieldSchemas';
import { formatCurrencyInput } from '../../lib/money';
import { formatPercent } from '../../lib/numbers';
import { pickLineItemFields } from './lineItems';
import { DISCOUNT_SCHEMAS } from './schemas';

/** A client's only property needs no choosing. */
export function getDefaultPropertyId(client) {
  return client?.properties.length === 1 ? client.properties[0].id : null;
}

/** A project type's rate of 0% counts as set. */
export function getDefaultTaxRate(company, projectType) {
  return projectType?.taxRate ?? company.defaultTaxRate;
}

export function getTaxNote(taxRate, projectType) {
  const projectRate = projectType?.taxRate ?? null;
  if (taxRate === null || projectRate === null || projectRate === taxRate) return null;
  return `Differs from project type rate (${formatPercent(projectRate)})`;
}

/** `document` is a saved document, or the few fields that a new one starts with. */
export function toFormValues(document) {
  const { discountAmount, discountPct, depositPct, items = [] } = document;
  return {
    clientId: document.clientId ?? null,
    propertyId: document.propertyId ?? null,
    projectId: document.projectId ?? null,
    projectTypeId: document.project?.projectTypeId ?? null,
    jobId: document.jobId ?? null,
    dueDate: document.dueDate ?? null,
    designIds: document.designIds ?? [],
    season: document.season,
    ownership: document.ownership,
    items: items.map(pickLineItemFields),
    discountType: discountAmount ? 'amount' : 'percent',
    discount: discountAmount ? formatCurrencyInput(discountAmount) : String(discountPct || ''),
    taxRate: String(document.taxRate),
    depositPct: String(depositPct || ''),
    notes: document.notes ?? '',
  };
}

function splitDiscount(discountType, discount) {
  return {
    discountPct: discountType === 'percent' ? (discount ?? 0) : 0,
    discountAmount: discountType === 'amount' ? (discount ?? 0) : 0,
  };
}

/** Returns the fields that estimates and invoices share, from validated form `values`. */
export function toRequestBody(values) {
  return {
    propertyId: values.propertyId,
    projectId: values.projectId,
    projectTypeId: values.projectId ? null : values.projectTypeId,
    items: values.items.map(pickLineItemFields),
    ...splitDiscount(values.discountType, values.discount),
    taxRate: values.taxRate,
    depositPct: values.depositPct ?? 0,
    notes: values.notes,
  };
}

function castOrNull(schema, text) {
  return schema.isValidSync(text) ? schema.cast(text) : null;
}

/** Returns the rates for `calculateTotals` from unvalidated input. Invalid text counts as none. */
export function parseRates({ discountType, discount, taxRate, depositPct }) {
  return {
    ...splitDiscount(discountType, castOrNull(DISCOUNT_SCHEMAS[discountType], discount)),
    taxRate: castOrNull(taxRateSchema, taxRate),
    depositPct: castOrNull(percentSchema, depositPct),
  };
}
