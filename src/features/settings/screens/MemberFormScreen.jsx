import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useCreateUserMutation, useUpdateUserMutation } from '../../../api/api';
import { useProfile } from '../../../app/useProfile';
import { FormTextField, Notice, useConfirm } from '../../../design-system';
import { ROLE_LABELS } from '../../../lib/roles';
import { RoleField } from '../components/RoleField';
import { SettingsForm } from '../components/SettingsForm';
import { SettingsPage } from '../components/SettingsPage';
import { memberSchema } from '../schemas';

function InvitationForm() {
  const [createUser] = useCreateUserMutation();

  async function inviteMember(body) {
    await createUser({ body }).unwrap();
    return `Invitation sent to ${body.email}`;
  }

  return (
    <SettingsForm
      schema={memberSchema}
      defaultValues={{ name: '', email: '', role: 'crew' }}
      submitLabel="Send invitation"
      onSave={inviteMember}
    >
      {({ control }) => (
        <>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus
          />
          <FormTextField
            control={control}
            name="email"
            label="Email"
            hint="They sign in with this address."
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <RoleField control={control} />
        </>
      )}
    </SettingsForm>
  );
}

function describeActivation({ name, active }) {
  if (active) {
    return {
      label: 'Deactivate',
      icon: UserRoundX,
      destructive: true,
      confirmation: {
        title: `Deactivate ${name}?`,
        message: "They're signed out right away. Their work stays, and you can reactivate them.",
      },
      successMessage: `${name} was deactivated`,
    };
  }
  return {
    label: 'Reactivate',
    icon: UserRoundCheck,
    confirmation: { title: `Reactivate ${name}?`, message: 'They can sign in again right away.' },
    successMessage: `${name} can sign in again`,
  };
}

function MemberForm({ member }) {
  const confirm = useConfirm();
  const [updateUser] = useUpdateUserMutation();
  const isCurrentUser = useProfile().user.id === member.id;

  function updateMember(body) {
    return updateUser({ id: member.id, body }).unwrap();
  }

  function confirmRoleChange(role) {
    return confirm({
      title: `Change ${member.name} to ${ROLE_LABELS[role]}?`,
      message: "They're signed out right away, and have the new role when they sign in again.",
      confirmLabel: 'Change role',
    });
  }

  async function saveMember({ name, role }) {
    // An unchanged role is omitted, so that a rename cannot undo another admin's role change.
    const isRoleChanged = role !== member.role;
    if (isRoleChanged && member.active && !(await confirmRoleChange(role))) return null;
    await updateMember(isRoleChanged ? { name, role } : { name });
    return 'Changes saved';
  }

  const activationAction = {
    ...describeActivation(member),
    run: () => updateMember({ active: !member.active }),
  };

  return (
    <SettingsForm
      schema={memberSchema}
      defaultValues={{ name: member.name, email: member.email, role: member.role }}
      onSave={saveMember}
      action={isCurrentUser ? undefined : activationAction}
    >
      {({ control }) => (
        <>
          {!member.active && <Notice tone="warning" message="Deactivated. They can't sign in." />}
          <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
          <FormTextField control={control} name="email" label="Email" editable={false} />
          <RoleField
            control={control}
            disabled={isCurrentUser}
            hint={isCurrentUser ? 'Only another admin can change your role.' : undefined}
          />
        </>
      )}
    </SettingsForm>
  );
}

export function MemberFormScreen({ route }) {
  const member = route.params?.member;
  return (
    <SettingsPage title={member?.name ?? 'Invite someone'}>
      {member ? <MemberForm member={member} /> : <InvitationForm />}
    </SettingsPage>
  );
}
