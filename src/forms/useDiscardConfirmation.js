import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../design-system';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: "Your changes haven't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before a screen with unsaved changes is removed by its Back button, the iOS swipe or the
 * Android back button. After a successful save, call `allowLeaving` and then navigate.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  return { allowLeaving };
}
