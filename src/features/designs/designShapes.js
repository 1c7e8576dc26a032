/**
 * Converts between the API's scene and the canvas's shapes. References and lines are
 * QuickMeasure's shapes; the roles 'tree', 'wreath' and 'window' exist only here.
 */
import { calculateTotalFeet, isUsableReference } from '../measurements/footage';
import { formatFeet } from '../measurements/lengths';
import {
  buildRequestBody,
  convertToShapes,
  createLineShape,
  findDefaultReference,
  summarizeShapes,
} from '../measurements/measurementShapes';
import { isComplete } from '../tracing/shapes';
import { calculateWrapFeet } from './treeFootage';

const NEW_TREE = {
  role: 'tree',
  kind: 'area',
  lightType: 'mini',
  palette: null,
  heightFeet: null,
  circumferenceFeet: null,
  wrapSpacingInches: 6,
};
const NEW_WREATH = { role: 'wreath', kind: 'marker', diameterInches: 36, palette: null };
const NEW_WINDOW = { role: 'window', kind: 'marker' };

/** Returns the shape that `tool` starts. Stakes hold C9 bulbs whatever is on the roof. */
export function createToolShape(tool, summary) {
  const line = createLineShape(summary);
  const stakes = { ...line, mount: 'ground', lightType: 'c9' };
  return { roofline: line, stakes, tree: NEW_TREE, wreath: NEW_WREATH, window: NEW_WINDOW }[tool];
}

export function convertDesignToShapes({ scene, linesConfirmed }) {
  const { references, lines, trees, wreaths, windows } = scene;
  const measuredShapes = convertToShapes(scene);
  return [
    ...measuredShapes.slice(0, references.length),
    ...measuredShapes.slice(references.length).map((shape, index) => {
      const { mount, lightType, palette } = lines[index];
      const isSuggested = mount === 'roof' && !linesConfirmed;
      return { ...shape, mount, lightType, palette, isSuggested };
    }),
    ...trees.map((tree) => ({ ...NEW_TREE, ...tree })),
    ...wreaths.map(({ center, ...wreath }) => ({ ...NEW_WREATH, ...wreath, points: [center] })),
    ...windows.map((point) => ({ ...NEW_WINDOW, points: [point] })),
  ];
}

function describeTree(shape, index, reference) {
  const feet = calculateWrapFeet(shape, reference);
  const label = feet === null ? undefined : formatFeet(feet);
  return { ...shape, reference, feet, label, title: `Tree ${index + 1}`, color: 'success' };
}

/** Extends QuickMeasure's summary. `elements` holds everything that is lit. */
export function summarizeDesign(shapes) {
  const measured = summarizeShapes(shapes);
  const reference = findDefaultReference(measured.references);
  const selectRole = (role) => shapes.filter((shape) => shape.role === role && isComplete(shape));

  const trees = selectRole('tree').map((shape, index) => describeTree(shape, index, reference));
  const wreaths = selectRole('wreath').map((shape, index) => ({
    ...shape,
    title: `Wreath ${index + 1}`,
    color: 'success',
  }));
  const windows = selectRole('window').map((shape, index) => ({
    ...shape,
    title: `Window ${index + 1}`,
    color: 'warning',
  }));
  const strands = [...measured.lines, ...trees];

  return {
    ...measured,
    trees,
    wreaths,
    windows,
    elements: [...strands, ...wreaths, ...windows],
    totalFeet: calculateTotalFeet(strands.map(({ feet }) => feet)),
  };
}

/** Returns the body of a render request, without its photo. */
export function buildScene({ lightType, colour, customColours, pattern, animation }, summary) {
  const { references, lines } = buildRequestBody(summary);
  return {
    lightType,
    colour,
    customColours,
    pattern,
    animation,
    // The server refuses a collapsed reference, and a mockup needs no scale.
    references: references.every(isUsableReference) ? references : [],
    lines: summary.lines.map((line, index) => ({
      ...lines[index],
      referenceIndex: Math.max(0, lines[index].referenceIndex),
      mount: line.mount ?? 'roof',
      lightType: line.lightType ?? null,
      palette: line.palette ?? null,
    })),
    trees: summary.trees.map((tree) => ({
      points: tree.points,
      lightType: tree.lightType,
      palette: tree.palette,
      heightFeet: tree.heightFeet,
      circumferenceFeet: tree.circumferenceFeet,
      wrapSpacingInches: tree.wrapSpacingInches,
    })),
    wreaths: summary.wreaths.map(({ points, diameterInches, palette }) => ({
      center: points[0],
      diameterInches,
      palette,
    })),
    windows: summary.windows.map(({ points }) => points[0]),
  };
}

/** Returns what keeps the design from being priced: 'lights', 'confirmation', 'scale' or null. */
export function findPricingGap({ lines, trees, wreaths, totalFeet, hasSuggestions }) {
  if (lines.length + trees.length + wreaths.length === 0) return 'lights';
  if (hasSuggestions) return 'confirmation';
  return totalFeet === null ? 'scale' : null;
}
