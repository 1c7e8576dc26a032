import { useRef, useState } from 'react';
import { showErrorToast } from '../api/showErrorToast';

/** Runs a screen's actions one at a time, and reports a failure with a toast. */
export function usePendingAction() {
  const [pendingAction, setPendingAction] = useState(null);
  // `pendingAction` changes only after a render, which is too late to stop a double tap.
  const isPendingRef = useRef(false);

  async function runAction(actionName, action) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setPendingAction(actionName);
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
      setPendingAction(null);
    }
  }

  return { pendingAction, runAction };
}
