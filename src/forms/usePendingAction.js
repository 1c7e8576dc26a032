import { useState } from 'react';
import { showErrorToast } from '../api/showErrorToast';

/** Runs a screen's actions one at a time, and reports a failure with a toast. */
export function usePendingAction() {
  const [pendingAction, setPendingAction] = useState(null);

  async function runAction(actionName, action) {
    if (pendingAction) return;
    setPendingAction(actionName);
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, runAction };
}
