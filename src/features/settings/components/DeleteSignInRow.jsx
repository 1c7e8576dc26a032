import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../../api/showErrorToast';
import { deleteSignIn } from '../../../app/sessionThunks';
import { useProfile } from '../../../app/useProfile';
import { MenuRow, showToast, useConfirm } from '../../../design-system';
import { useUnsentWorkWarning } from '../../../offline/useUnsentWorkWarning';

export function DeleteSignInRow() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { company } = useProfile();
  const unsentWorkWarning = useUnsentWorkWarning();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    if (unsentWorkWarning) {
      showToast({ tone: 'warning', message: `${unsentWorkWarning} Send or discard it first.` });
      return;
    }
    const isConfirmed = await confirm({
      title: 'Delete your sign-in?',
      message: `You'll be signed out everywhere and can't sign in to ${company.name} again. It keeps its business records, such as estimates, invoices and payments.`,
      confirmLabel: 'Delete sign-in',
      destructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    try {
      await dispatch(deleteSignIn());
      showToast({ tone: 'success', message: 'Your sign-in was deleted' });
    } catch (error) {
      showErrorToast(error);
      setIsDeleting(false);
    }
  }

  return (
    <MenuRow
      title="Delete my sign-in"
      icon={UserRoundX}
      destructive
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
