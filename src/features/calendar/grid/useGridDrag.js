import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useEdgeScroll, useHaptics } from '../../../design-system';
import { findBlockAt, isSameSlot, moveJob } from './layout';

const LONG_PRESS_MS = 300;

/**
 * One gesture serves the whole grid, so that 300 jobs cost no more than one. `movedJob` is the
 * dragged job at its new time; it changes once per quarter hour, and stays until the promise of
 * `onDrop(movedJob)` settles. `scrollProps` are for the grid's vertical scroll view.
 */
export function useGridDrag(grid, onDrop) {
  const haptics = useHaptics();
  // `{ job, pointer }`, or null between drags. `pointer` is `{ x, translationY }`.
  const [drag, setDrag] = useState(null);
  const [scrollDistance, setScrollDistance] = useState(0);
  const edgeScroll = useEdgeScroll(setScrollDistance);

  function getMovedJob({ x, translationY }) {
    return moveJob(grid, drag.job, { x, translationY: translationY + scrollDistance });
  }

  const movedJob = drag && getMovedJob(drag.pointer);

  function startDrag(event) {
    const job = findBlockAt(grid, event)?.job;
    if (job?.status !== 'scheduled') return;
    haptics.trigger('impact');
    edgeScroll.startDrag();
    setScrollDistance(0);
    setDrag({ job, pointer: { x: event.x, translationY: 0 } });
  }

  function updateDrag({ x, translationY, absoluteY }) {
    if (!drag) return;
    edgeScroll.trackDrag({ translationY, absoluteY });
    const pointer = { x, translationY };
    if (isSameSlot(getMovedJob(pointer), movedJob)) return;
    haptics.trigger('selection');
    setDrag({ job: drag.job, pointer });
  }

  async function endDrag(event, isDropped) {
    edgeScroll.endDrag();
    const droppedJob = drag && getMovedJob(event);
    if (droppedJob && isDropped && !isSameSlot(droppedJob, drag.job)) await onDrop(droppedJob);
    setDrag(null);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(endDrag);

  return { gesture, movedJob, scrollProps: edgeScroll.scrollProps };
}
