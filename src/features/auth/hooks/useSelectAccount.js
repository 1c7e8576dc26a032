import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../../api/showErrorToast';
import { accountConfirmed } from '../../../app/sessionSlice';
import { switchAccount } from '../../../app/sessionThunks';
import { useProfile } from '../../../app/useProfile';
import { useConfirm } from '../../../design-system';
import { useUnsentWorkWarning } from '../../../offline/useUnsentWorkWarning';

export function useSelectAccount() {
  const dispatch = useDispatch();
  const { user } = useProfile();
  const confirm = useConfirm();
  const unsentWorkWarning = useUnsentWorkWarning();
  const [pendingAccountId, setPendingAccountId] = useState(null);

  function confirmSwitch() {
    return confirm({
      title: 'Switch with unsent work?',
      message: `${unsentWorkWarning} Nothing is sent until you switch back.`,
      confirmLabel: 'Switch account',
    });
  }

  async function selectAccount(accountId) {
    if (accountId === user.id) {
      dispatch(accountConfirmed());
      return;
    }
    if (unsentWorkWarning && !(await confirmSwitch())) return;
    setPendingAccountId(accountId);
    await dispatch(switchAccount(accountId)).catch(showErrorToast);
    setPendingAccountId(null);
  }

  return { selectAccount, pendingAccountId };
}
