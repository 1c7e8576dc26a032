import { createTraceState, traceReducer } from './traceReducer';

const START = [0, 0];
const MIDDLE = [10, 0];
const END = [20, 5];
const SNAPPED_START = [0, 1];
const SNAPPED_END = [10, 1];

const START_LINE = { type: 'startShape', shape: { kind: 'line', points: [START] } };
const ADD_MIDDLE = { type: 'addPoint', point: MIDDLE };
const ADD_END = { type: 'addPoint', point: END };
const FINISH = { type: 'selectShape', shapeId: null };
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };
const SNAP = {
  type: 'applySnap',
  shapeId: 1,
  end: MIDDLE,
  snappedSegment: [SNAPPED_START, SNAPPED_END],
};

function applyActions(...actions) {
  return actions.reduce(traceReducer, createTraceState([]));
}

function getPoints(state) {
  return state.shapes.map((shape) => shape.points);
}

it('appends points to the shape that is being drawn', () => {
  expect(getPoints(applyActions(START_LINE, ADD_MIDDLE, ADD_END))).toEqual([[START, MIDDLE, END]]);
});

it('drops a line that is finished with one point', () => {
  expect(applyActions(START_LINE, FINISH).shapes).toEqual([]);
});

it('ends drawing at the point limit', () => {
  const shape = { ...START_LINE.shape, pointLimit: 2 };

  expect(applyActions({ ...START_LINE, shape }, ADD_MIDDLE).mode).toBe('select');
});

it('completes a marker with its first point', () => {
  const shape = { kind: 'marker', points: [START] };

  expect(applyActions({ ...START_LINE, shape }).mode).toBe('select');
});

it('resumes drawing when the last point of a finished line is undone', () => {
  const state = applyActions(START_LINE, ADD_MIDDLE, FINISH, UNDO, ADD_END);

  expect(getPoints(state)).toEqual([[START, END]]);
});

it('redoes an undone step', () => {
  expect(getPoints(applyActions(START_LINE, ADD_MIDDLE, UNDO, REDO))).toEqual([[START, MIDDLE]]);
});

it('discards the redo steps after a new edit', () => {
  const state = applyActions(START_LINE, ADD_MIDDLE, UNDO, ADD_END, REDO);

  expect(getPoints(state)).toEqual([[START, END]]);
});

it('restores a removed shape on undo', () => {
  const state = applyActions(START_LINE, ADD_MIDDLE, { type: 'removeShape', shapeId: 1 }, UNDO);

  expect(getPoints(state)).toEqual([[START, MIDDLE]]);
});

it('undoes several added shapes in one step', () => {
  const line = { kind: 'line', points: [START, END] };

  expect(applyActions({ type: 'suggestShapes', shapes: [line, line] }, UNDO).shapes).toEqual([]);
});

describe('applySnap', () => {
  it('moves both ends of the first segment', () => {
    const state = applyActions(START_LINE, ADD_MIDDLE, SNAP);

    expect(getPoints(state)).toEqual([[SNAPPED_START, SNAPPED_END]]);
  });

  it('moves only the end of a later segment', () => {
    const state = applyActions(START_LINE, ADD_MIDDLE, ADD_END, { ...SNAP, end: END });

    expect(getPoints(state)).toEqual([[START, MIDDLE, SNAPPED_END]]);
  });

  it('is undone in one step', () => {
    expect(getPoints(applyActions(START_LINE, ADD_MIDDLE, SNAP, UNDO))).toEqual([[START, MIDDLE]]);
  });

  it('ignores a result for a point that was undone', () => {
    const state = applyActions(START_LINE, ADD_MIDDLE, UNDO, ADD_END, SNAP);

    expect(getPoints(state)).toEqual([[START, END]]);
  });
});
