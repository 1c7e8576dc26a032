import { ActivityIndicator } from 'react-native';
import { Avatar, MenuGroup, MenuRow, useTheme } from '../../../design-system';
import { ROLE_LABELS } from '../../../lib/roles';
import { useSelectAccount } from '../hooks/useSelectAccount';

/** Pressing a row continues as that account. */
export function AccountList({ title, accounts }) {
  const { colors } = useTheme();
  const { selectAccount, pendingAccountId } = useSelectAccount();
  const spinner = <ActivityIndicator aria-label="Switching" color={colors.primary} />;

  return (
    <MenuGroup title={title}>
      {accounts.map((account) => (
        <MenuRow
          key={account.id}
          title={account.companyName}
          subtitle={`${account.name} · ${ROLE_LABELS[account.role]}`}
          leading={<Avatar name={account.companyName} size={36} />}
          trailing={account.id === pendingAccountId ? spinner : undefined}
          disabled={pendingAccountId !== null}
          onPress={() => selectAccount(account.id)}
        />
      ))}
    </MenuGroup>
  );
}
