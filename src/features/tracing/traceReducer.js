import { canAddPoint, isComplete, replacePoint } from './shapes';

const MAX_UNDO_STEPS = 200;

/**
 * `mode` decides what a tap does: 'draw' extends the selected shape, 'erase' removes a shape,
 * 'move' repositions the selected shape's point at `pickedPointIndex`, and 'select' selects a shape
 * or starts one. Shapes get their ids here, and an id is never reused.
 */
export function createTraceState(shapes) {
  return {
    shapes: shapes.map((shape, index) => ({ ...shape, id: index + 1 })),
    selectedId: null,
    mode: 'select',
    pickedPointIndex: null,
    nextId: shapes.length + 1,
    past: [],
    future: [],
  };
}

function takeSnapshot({ shapes, selectedId, mode }) {
  // `pickedPointIndex` is not part of the history, so undo never returns to 'move'.
  return { shapes, selectedId, mode: mode === 'move' ? 'select' : mode };
}

/** Applies `changes` as one undo step. */
function commitChanges(state, changes) {
  const past = [...state.past, takeSnapshot(state)].slice(-MAX_UNDO_STEPS);
  return { ...state, ...changes, past, future: [] };
}

function mergeIntoShape(shapes, shapeId, changes) {
  return shapes.map((shape) => (shape.id === shapeId ? { ...shape, ...changes } : shape));
}

function findShape(state, shapeId) {
  return state.shapes.find((shape) => shape.id === shapeId);
}

/** Ends any drawing. A shape that has too few points is dropped. */
function setMode(state, mode, selectedId = null) {
  const shapes = state.shapes.every(isComplete) ? state.shapes : state.shapes.filter(isComplete);
  return { ...state, shapes, mode, selectedId };
}

function getModeAfterDrawing(shape) {
  return canAddPoint(shape) ? 'draw' : 'select';
}

const HANDLERS = {
  startShape(state, { shape }) {
    const idleState = setMode(state, 'select');
    const newShape = { points: [], ...shape, id: state.nextId };
    return commitChanges(idleState, {
      shapes: [...idleState.shapes, newShape],
      selectedId: newShape.id,
      mode: getModeAfterDrawing(newShape),
      nextId: state.nextId + 1,
    });
  },

  addPoint(state, { point }) {
    if (state.mode !== 'draw') return state;
    const shape = findShape(state, state.selectedId);
    const points = [...shape.points, point];
    return commitChanges(state, {
      shapes: mergeIntoShape(state.shapes, shape.id, { points }),
      mode: getModeAfterDrawing({ ...shape, points }),
    });
  },

  pickPoint(state, { pointIndex }) {
    return { ...state, mode: 'move', pickedPointIndex: pointIndex };
  },

  movePoint(state, { shapeId, pointIndex, point }) {
    const shape = findShape(state, shapeId);
    if (!shape) return state;
    const points = replacePoint(shape.points, pointIndex, point);
    return commitChanges(state, {
      shapes: mergeIntoShape(state.shapes, shapeId, { points }),
      ...(state.mode === 'move' && { mode: 'select' }),
    });
  },

  /** `end` identifies the segment, so a result for a point since moved or undone is ignored. */
  applySnap(state, { shapeId, end, snappedSegment }) {
    const shape = findShape(state, shapeId);
    const endIndex = shape ? shape.points.indexOf(end) : -1;
    if (endIndex < 1) return state;

    const points = replacePoint(shape.points, endIndex, snappedSegment[1]);
    // The start of a later segment also ends the previous one, which is already in place.
    if (endIndex === 1) points[0] = snappedSegment[0];
    return commitChanges(state, { shapes: mergeIntoShape(state.shapes, shapeId, { points }) });
  },

  suggestShapes(state, { shapes }) {
    const idleState = setMode(state, 'select');
    const newShapes = shapes.map((shape, index) => ({
      ...shape,
      id: state.nextId + index,
      isSuggested: true,
    }));
    return commitChanges(idleState, {
      shapes: [...idleState.shapes.filter((shape) => !shape.isSuggested), ...newShapes],
      nextId: state.nextId + shapes.length,
    });
  },

  confirmSuggestions(state) {
    const idleState = setMode(state, 'select');
    const shapes = idleState.shapes.map((shape) => ({ ...shape, isSuggested: false }));
    return commitChanges(idleState, { shapes });
  },

  updateShape(state, { shapeId, changes }) {
    return commitChanges(state, { shapes: mergeIntoShape(state.shapes, shapeId, changes) });
  },

  removeShape(state, { shapeId }) {
    const shapes = state.shapes.filter((shape) => shape.id !== shapeId);
    const isSelected = state.selectedId === shapeId;
    return commitChanges(state, {
      shapes,
      ...(isSelected && { selectedId: null, mode: 'select' }),
    });
  },

  selectShape(state, { shapeId }) {
    const shape = findShape(state, shapeId);
    return setMode(state, 'select', shape && isComplete(shape) ? shapeId : null);
  },

  toggleEraser(state) {
    return setMode(state, state.mode === 'erase' ? 'select' : 'erase');
  },

  undo(state) {
    if (state.past.length === 0) return state;
    const future = [takeSnapshot(state), ...state.future];
    return {
      ...state,
      ...state.past[state.past.length - 1],
      past: state.past.slice(0, -1),
      future,
    };
  },

  redo(state) {
    if (state.future.length === 0) return state;
    const [snapshot, ...future] = state.future;
    return { ...state, ...snapshot, past: [...state.past, takeSnapshot(state)], future };
  },
};

export function traceReducer(state, action) {
  return HANDLERS[action.type](state, action);
}
