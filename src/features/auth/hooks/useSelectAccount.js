import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../../api/showErrorToast';
import { accountConfirmed } from '../../../app/sessionSlice';
import { switchAccount } from '../../../app/sessionThunks';
import { useProfile } from '../../../app/useProfile';

export function useSelectAccount() {
  const dispatch = useDispatch();
  const { user } = useProfile();
  const [pendingAccountId, setPendingAccountId] = useState(null);

  async function selectAccount(accountId) {
    if (accountId === user.id) {
      dispatch(accountConfirmed());
      return;
    }
    setPendingAccountId(accountId);
    await dispatch(switchAccount(accountId)).catch(showErrorToast);
    setPendingAccountId(null);
  }

  return { selectAccount, pendingAccountId };
}
