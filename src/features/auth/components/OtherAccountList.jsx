import { useProfile } from '../../../app/useProfile';
import { AccountList } from './AccountList';

/** The other accounts of the signed-in address, if it has any. */
export function OtherAccountList() {
  const { user, accounts } = useProfile();
  const otherAccounts = accounts.filter((account) => account.id !== user.id);

  if (otherAccounts.length === 0) return null;
  return <AccountList title="Switch account" accounts={otherAccounts} />;
}
