import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ActionSheet, IconButton } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useClientActions } from '../hooks/useClientActions';

export function ClientHeaderActions({ client }) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { setStatus, confirmAndDelete } = useClientActions(client);

  const statusAction =
    client.status === 'active'
      ? {
          label: 'Mark Inactive',
          description: 'Hides them from pickers. Their history stays.',
          icon: UserX,
          onPress: () => setStatus('inactive'),
        }
      : {
          label: 'Mark Active',
          description: 'Lists them in pickers again.',
          icon: UserCheck,
          onPress: () => setStatus('active'),
        };

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit client"
        onPress={() => navigation.navigate(ROUTES.ClientForm, { clientId: client.id })}
      />
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={client.name}
        actions={[
          statusAction,
          { label: 'Delete client', icon: Trash, destructive: true, onPress: confirmAndDelete },
        ]}
      />
    </>
  );
}
