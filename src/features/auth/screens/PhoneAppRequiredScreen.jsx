import { useProfile } from '../../../app/useProfile';
import { OtherAccountList } from '../components/OtherAccountList';
import { SignInLayout } from '../components/SignInLayout';
import { SignOutButton } from '../components/SignOutButton';

/** Shown in the browser portal to admins, staff and crew. */
export function PhoneAppRequiredScreen() {
  const { company } = useProfile();

  return (
    <SignInLayout
      title="Use the phone app"
      message={`This site is for clients. To work with ${company.name}, open Eavelight on your phone and sign in with the same email.`}
      footer={<SignOutButton />}
    >
      <OtherAccountList />
    </SignInLayout>
  );
}
