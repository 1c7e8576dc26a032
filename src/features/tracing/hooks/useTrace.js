import { useMemo, useReducer } from 'react';
import { createTraceState, traceReducer } from '../traceReducer';

/**
 * Holds the shapes of a `TraceCanvas` (see shapes.js) with their undo history. `initialShapes`
 * need no ids; they are numbered from 1 in order. Each action that edits shapes is one undo step.
 */
export function useTrace(initialShapes) {
  const [state, dispatch] = useReducer(traceReducer, initialShapes, createTraceState);

  const actions = useMemo(
    () => ({
      /** Adds `shape`, with or without points. The following taps extend it. */
      startShape: (shape) => dispatch({ type: 'startShape', shape }),
      /** Ends drawing and clears the selection. */
      finishShape: () => dispatch({ type: 'selectShape', shapeId: null }),
      addPoint: (point) => dispatch({ type: 'addPoint', point }),
      /** Picks a point of the selected shape. The next tap moves it. */
      pickPoint: (pointIndex) => dispatch({ type: 'pickPoint', pointIndex }),
      movePoint: (move) => dispatch({ type: 'movePoint', ...move }),
      applySnap: (snap) => dispatch({ type: 'applySnap', ...snap }),
      /** Adds complete shapes with `isSuggested` set, in place of any earlier suggestions. */
      suggestShapes: (shapes) => dispatch({ type: 'suggestShapes', shapes }),
      confirmSuggestions: () => dispatch({ type: 'confirmSuggestions' }),
      updateShape: (shapeId, changes) => dispatch({ type: 'updateShape', shapeId, changes }),
      removeShape: (shapeId) => dispatch({ type: 'removeShape', shapeId }),
      selectShape: (shapeId) => dispatch({ type: 'selectShape', shapeId }),
      toggleEraser: () => dispatch({ type: 'toggleEraser' }),
      undo: () => dispatch({ type: 'undo' }),
      redo: () => dispatch({ type: 'redo' }),
    }),
    [],
  );

  return {
    shapes: state.shapes,
    selectedShape: state.shapes.find((shape) => shape.id === state.selectedId),
    mode: state.mode,
    pickedPointIndex: state.mode === 'move' ? state.pickedPointIndex : null,
    canUndo: state.past.length > 0,
    canRedo: state.future.length > 0,
    ...actions,
  };
}
