import Users from 'lucide-react-native/icons/users';
import { api } from '../../../api/api';
import { useProfile } from '../../../app/useProfile';
import { Avatar, Badge } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { SettingsListPage } from '../components/SettingsListPage';
import { getMemberRole } from '../memberRoles';

const EMPTY = { icon: Users, title: 'No staff yet', message: 'Invite your office and crews.' };
const DEACTIVATED_BADGE = { label: 'Deactivated', tone: 'neutral' };

export function StaffScreen() {
  const { user } = useProfile();

  function getRowProps(member) {
    const { label, tone } = member.active ? getMemberRole(member.role) : DEACTIVATED_BADGE;
    const isInvited = member.active && !member.lastSignInAt;
    return {
      title: member.id === user.id ? `${member.name} (you)` : member.name,
      subtitle: isInvited ? "Invited, hasn't signed in" : member.email,
      leading: <Avatar name={member.name} />,
      trailing: <Badge label={label} tone={tone} />,
    };
  }

  return (
    <SettingsListPage
      title="Staff and roles"
      description="Everyone signs in with a code sent to their email. Their role decides what they see."
      endpoint={api.endpoints.listUsers}
      getRowProps={getRowProps}
      empty={EMPTY}
      addLabel="Invite someone"
      formRoute={ROUTES.MemberForm}
      paramName="member"
    />
  );
}
