import LogOut from 'lucide-react-native/icons/log-out';
import { useDispatch } from 'react-redux';
import { signOut } from '../../../app/sessionThunks';
import { useProfile } from '../../../app/useProfile';
import {
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  useConfirm,
} from '../../../design-system';
import { useUnsentWorkWarning } from '../../../offline/useUnsentWorkWarning';
import { OtherAccountList } from '../../auth/components/OtherAccountList';
import { DeleteSignInRow } from '../../settings/components/DeleteSignInRow';
import { AppearanceRow } from '../components/AppearanceRow';
import { ProfileCard } from '../components/ProfileCard';
import { getMenuGroups } from '../menuGroups';

export function MoreScreen({ navigation }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { user, company } = useProfile();
  const unsentWorkWarning = useUnsentWorkWarning();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: unsentWorkWarning ? 'Sign out with unsent work?' : 'Sign out?',
      message: unsentWorkWarning
        ? `${unsentWorkWarning} Nothing is sent until you sign in here again.`
        : "You'll need a new code by email to sign in again.",
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (isConfirmed) dispatch(signOut());
  }

  return (
    <Screen>
      <ScreenHeader title="More" large />
      <ScrollContent>
        <ProfileCard user={user} company={company} />
        {getMenuGroups(user.role).map((group) => (
          <MenuGroup key={group.title} title={group.title}>
            {group.rows.map(({ title, subtitle, icon, route }) => (
              <MenuRow
                key={title}
                title={title}
                subtitle={subtitle}
                icon={icon}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </MenuGroup>
        ))}
        <OtherAccountList />
        <MenuGroup title="Account">
          <AppearanceRow />
          <MenuRow title="Sign out" icon={LogOut} onPress={confirmSignOut} />
          <DeleteSignInRow />
        </MenuGroup>
      </ScrollContent>
    </Screen>
  );
}
