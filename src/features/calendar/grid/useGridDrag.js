import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useHaptics } from '../../../design-system';
import { findBlockAt, isSameSlot, moveJob } from './layout';

const LONG_PRESS_MS = 300;

/**
 * One gesture serves the whole grid, so that 300 jobs cost no more than one. `movedJob` is the
 * dragged job at its new time; it changes once per quarter hour, and stays until the promise of
 * `onDrop(movedJob)` settles.
 */
export function useGridDrag(grid, onDrop) {
  const haptics = useHaptics();
  // `{ job, movedJob }`, or null between drags.
  const [drag, setDrag] = useState(null);

  function startDrag(event) {
    const job = findBlockAt(grid, event)?.job;
    if (job?.status !== 'scheduled') return;
    haptics.trigger('impact');
    setDrag({ job, movedJob: job });
  }

  function updateDrag(event) {
    if (!drag) return;
    const movedJob = moveJob(grid, drag.job, event);
    if (isSameSlot(movedJob, drag.movedJob)) return;
    haptics.trigger('selection');
    setDrag({ job: drag.job, movedJob });
  }

  async function endDrag(event, isDropped) {
    const movedJob = drag && moveJob(grid, drag.job, event);
    if (movedJob && isDropped && !isSameSlot(movedJob, drag.job)) await onDrop(movedJob);
    setDrag(null);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(startDrag)
    .onUpdate(updateDrag)
    .onEnd(endDrag);

  return { gesture, movedJob: drag?.movedJob ?? null };
}
