import { getSegments } from '../../lib/geometry';
import { calculateLineFeet } from '../measurements/footage';

const INCHES_PER_FOOT = 12;

function calculateArea(points) {
  const crossProducts = getSegments(points, true).map(([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1);
  return Math.abs(crossProducts.reduce((sum, product) => sum + product, 0)) / 2;
}

/** Treats the outline as a cylinder of its height and mean width. Null without a scale. */
export function estimateTreeSize(points, reference) {
  const yValues = points.map(([, y]) => y);
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const [x] = points[0];
  const heightFeet = calculateLineFeet(
    {
      points: [
        [x, top],
        [x, bottom],
      ],
    },
    reference,
  );
  if (!heightFeet) return null;

  const feetPerPx = heightFeet / (bottom - top);
  const meanWidthFeet = (calculateArea(points) / (bottom - top)) * feetPerPx;
  return { heightFeet, circumferenceFeet: Math.round(Math.PI * meanWidthFeet * 10) / 10 };
}

/** Height ÷ wrap spacing × circumference, in whole feet. A typed size replaces the estimate. */
export function calculateWrapFeet(tree, reference) {
  const estimate = estimateTreeSize(tree.points, reference);
  const heightFeet = tree.heightFeet ?? estimate?.heightFeet;
  const circumferenceFeet = tree.circumferenceFeet ?? estimate?.circumferenceFeet;
  if (!heightFeet || !circumferenceFeet) return null;

  const wrapCount = (heightFeet * INCHES_PER_FOOT) / tree.wrapSpacingInches;
  return Math.max(1, Math.round(wrapCount * circumferenceFeet));
}
