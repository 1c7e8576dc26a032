import { useProfile } from '../../../app/useProfile';
import { AccountList } from '../components/AccountList';
import { SignInLayout } from '../components/SignInLayout';
import { SignOutButton } from '../components/SignOutButton';

export function ChooseAccountScreen() {
  const { accounts } = useProfile();

  return (
    <SignInLayout
      title="Choose an account"
      message="Your email has more than one. You can switch at any time."
      footer={<SignOutButton />}
    >
      <AccountList accounts={accounts} />
    </SignInLayout>
  );
}
