import { useState } from 'react';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast } from '../../../design-system';
import { useFindEdgeMutation, useFindRooflinesMutation } from '../rooflineApi';

export const NO_ROOFLINE_MESSAGE = "We couldn't find a roofline. Tap along it to trace it.";

function isSameSegment(first, second) {
  return String(first) === String(second);
}

/** Suggested rooflines and edge snapping for `trace`. `lineShape` has a new line's fields. */
export function useRooflineTools({ photoKey, trace, lineShape, isSnappingInitially }) {
  const [findRooflines, { isLoading: isSuggesting }] = useFindRooflinesMutation();
  const [findEdge] = useFindEdgeMutation();
  const [isSnapping, setIsSnapping] = useState(isSnappingInitially);

  /** Replaces earlier suggestions, and resolves to the number of lines. Rejects with an ApiError. */
  async function addSuggestions() {
    const { lines } = await findRooflines({ photoKey }).unwrap();
    if (lines.length > 0)
      trace.suggestShapes(lines.map(({ points }) => ({ ...lineShape, points })));
    return lines.length;
  }

  async function suggestAndReport() {
    try {
      if ((await addSuggestions()) === 0) showToast({ tone: 'info', message: NO_ROOFLINE_MESSAGE });
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function snapSegment(points, shape) {
    if (!isSnapping || shape.role !== 'line' || shape.mount === 'ground') return null;
    const { data, error } = await findEdge({ photoKey, points });
    if (error) {
      // Otherwise every further tap would report the same failure.
      setIsSnapping(false);
      showToast({ tone: 'warning', message: `Snapping is off. ${error.message}` });
      return null;
    }
    const snappedPoints = data.lines[0].points;
    return isSameSegment(snappedPoints, points) ? null : snappedPoints;
  }

  return {
    isSuggesting,
    isSnapping,
    addSuggestions,
    suggestAndReport,
    snapSegment,
    toggleSnapping: () => setIsSnapping(!isSnapping),
  };
}
