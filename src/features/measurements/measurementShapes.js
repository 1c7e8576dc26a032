/**
 * Converts between the API's measurement and the canvas's shapes. A reference shape has no `feet`
 * until the user gives its size. A line with no `referenceId` uses the default reference.
 */
import { isComplete } from '../tracing/shapes';
import { calculateLineFeet, calculateTotalFeet, isUsableReference } from './footage';
import { formatFeet, formatReferenceSize } from './lengths';

export const NEW_EDGE = { role: 'reference', kind: 'line', pointLimit: 2, heightFeet: null };
export const NEW_RECTANGLE = { role: 'reference', kind: 'area', pointLimit: 4 };
export const NEW_LINE = { role: 'line', kind: 'line', name: '', overrideFeet: null };

// Theme color keys. A line takes the color of its reference.
const REFERENCE_COLORS = ['bulb', 'info', 'success', 'primary'];
const MAX_DESCRIPTION_LENGTH = 200;

/** Perspective correction takes over the lines that were traced before it was added. */
export function findDefaultReference(references) {
  return references.find((reference) => reference.heightFeet !== null) ?? references[0];
}

/** Returns the initial shapes for `useTrace`, which numbers them from 1. */
export function convertToShapes({ references, lines }) {
  const defaultIndex = references.indexOf(findDefaultReference(references));
  return [
    ...references.map((reference) => ({
      ...(reference.heightFeet === null ? NEW_EDGE : NEW_RECTANGLE),
      ...reference,
    })),
    ...lines.map(({ name, points, overrideFeet, referenceIndex }) => ({
      ...NEW_LINE,
      name,
      points,
      overrideFeet,
      referenceId: referenceIndex === defaultIndex ? null : referenceIndex + 1,
    })),
  ];
}

function describeReference(shape, index) {
  return {
    ...shape,
    title: shape.name || `Scale ${index + 1}`,
    label: formatReferenceSize(shape),
    color: isUsableReference(shape) ? REFERENCE_COLORS[index % REFERENCE_COLORS.length] : 'danger',
  };
}

function describeLine(shape, index, references) {
  const reference =
    references.find(({ id }) => id === shape.referenceId) ?? findDefaultReference(references);
  const feet = calculateLineFeet(shape, reference);
  return {
    ...shape,
    reference,
    feet,
    title: shape.name || `Line ${index + 1}`,
    label: feet === null ? undefined : formatFeet(feet),
    color: reference && feet === null ? 'danger' : (reference?.color ?? 'onNight'),
  };
}

/** Returns everything that QuickMeasure shows for `shapes`. */
export function summarizeShapes(shapes) {
  const referenceShapes = shapes.filter((shape) => shape.role === 'reference');
  const references = referenceShapes.filter((shape) => shape.feet).map(describeReference);
  const lines = shapes
    .filter((shape) => shape.role === 'line' && isComplete(shape))
    .map((shape, index) => describeLine(shape, index, references));
  const isMeasurable = references.length > 0 && references.every(isUsableReference);

  return {
    references,
    lines,
    hasSuggestions: lines.some((line) => line.isSuggested),
    pendingReference: referenceShapes.find((shape) => !shape.feet),
    totalFeet: isMeasurable ? calculateTotalFeet(lines.map((line) => line.feet)) : null,
  };
}

/** Returns the shape that the next tap on an empty spot starts. */
export function getNewShape(summary) {
  if (summary.pendingReference) return undefined;
  return summary.references.length === 0 ? NEW_EDGE : createLineShape(summary);
}

/** A new line uses the newest reference. */
export function createLineShape({ references }) {
  const newestReference = references[references.length - 1];
  const isDefault = newestReference === findDefaultReference(references);
  return { ...NEW_LINE, referenceId: isDefault ? null : newestReference.id };
}

export function buildRequestBody({ references, lines }) {
  return {
    references: references.map(({ name, points, feet, heightFeet }) => ({
      name,
      points,
      feet,
      heightFeet,
    })),
    lines: lines.map(({ name, points, overrideFeet, reference }) => ({
      name,
      points,
      overrideFeet,
      referenceIndex: references.indexOf(reference),
    })),
  };
}

/** Returns the estimate's line item. It names the lines if they all have names that fit. */
export function buildMeasuredItem({ lines, totalFeet }) {
  const namedDescription = `Roofline lights: ${lines.map((line) => line.name).join(', ')}`;
  const canUseNames =
    lines.every((line) => line.name) && namedDescription.length <= MAX_DESCRIPTION_LENGTH;
  return { description: canUseNames ? namedDescription : 'Roofline lights', qty: totalFeet };
}
