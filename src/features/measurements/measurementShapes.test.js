import { createTraceState } from '../tracing/traceReducer';
import {
  buildMeasuredItem,
  buildRequestBody,
  convertToShapes,
  getNewShape,
  NEW_RECTANGLE,
  summarizeShapes,
} from './measurementShapes';

function createPoints(lengthPx) {
  return [0, lengthPx].map((x) => [x, 0]);
}

const MEASUREMENT = {
  references: [
    { name: 'Garage', points: createPoints(100), feet: 10, heightFeet: null },
    { name: 'Porch', points: createPoints(100), feet: 5, heightFeet: null },
  ],
  lines: [
    { name: 'Gable', points: createPoints(200), overrideFeet: null, referenceIndex: 0 },
    { name: 'Eave', points: createPoints(200), overrideFeet: null, referenceIndex: 1 },
  ],
};
const { shapes: SHAPES } = createTraceState(convertToShapes(MEASUREMENT));

function getLineFeet(shapes) {
  return summarizeShapes(shapes).lines.map((line) => line.feet);
}

it('rebuilds the measurement that was loaded', () => {
  expect(buildRequestBody(summarizeShapes(SHAPES))).toEqual(MEASUREMENT);
});

it('measures a line with the first reference once its own is removed', () => {
  expect(getLineFeet(SHAPES.filter((shape) => shape.name !== 'Porch'))).toEqual([20, 20]);
});

it('gives a new line the newest reference', () => {
  expect(getNewShape(summarizeShapes(SHAPES)).referenceId).toBe(2);
});

it("applies a rectangle to the first reference's lines only", () => {
  const points = [...createPoints(100), [100, 50], [0, 50]];
  const rectangle = { ...NEW_RECTANGLE, id: 9, points, feet: 16, heightFeet: 7 };

  expect(getLineFeet([...SHAPES, rectangle])).toEqual([32, 10]);
});

it('omits the names from the line item when a line has none', () => {
  const item = buildMeasuredItem({ lines: [{ name: 'Gable' }, { name: '' }], totalFeet: 30 });

  expect(item).toEqual({ description: 'Roofline lights', qty: 30 });
});
