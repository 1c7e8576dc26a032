import Plus from 'lucide-react-native/icons/plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { api, useGetClientCountsQuery } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import {
  ChipGroup,
  FloatingAddButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { ClientListActions } from '../../imports/components/ClientListActions';
import { ClientRow } from '../components/ClientRow';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
  { value: 'all', label: 'All' },
];

// Wraps the title into two lines of similar length.
const BALANCED_TITLE_STYLE = { alignSelf: 'center', maxWidth: 250 };

function renderClient({ item }) {
  return <ClientRow client={item} />;
}

export function ClientsScreen({ navigation }) {
  const [status, setStatus] = useState('active');
  const [search, setSearch] = useState('');
  const clients = usePagedQuery(api.endpoints.listClients, { status, search });
  const { data: counts = { active: 0, inactive: 0 } } = useGetClientCountsQuery();
  const countsByStatus = { ...counts, all: counts.active + counts.inactive };

  function openNewClient() {
    navigation.navigate(ROUTES.ClientForm);
  }

  function getEmptyState() {
    if (status === 'inactive') {
      return {
        icon: UserX,
        title: 'No inactive clients',
        message: 'Clients you mark Inactive appear here, with their history intact.',
      };
    }
    if (counts.inactive > 0) {
      return {
        icon: Users,
        title: 'No active clients',
        message: 'All of your clients are marked Inactive.',
        action: { label: 'Show inactive clients', onPress: () => setStatus('inactive') },
      };
    }
    return {
      icon: Users,
      title: 'No clients yet. Add your first client.',
      style: BALANCED_TITLE_STYLE,
      action: { label: 'Add client', icon: Plus, onPress: openNewClient },
      secondaryAction: {
        label: 'Import a client list',
        onPress: () => navigation.navigate(ROUTES.ImportClients),
      },
    };
  }

  return (
    <Screen>
      <ScreenHeader
        large
        title="Clients"
        count={countsByStatus[status]}
        actions={<ClientListActions />}
      >
        <SearchField
          label="Search clients"
          placeholder="Name, phone or address"
          onSearch={setSearch}
        />
        <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </ScreenHeader>
      <PagedList
        {...clients}
        renderItem={renderClient}
        empty={getEmptyState()}
        isFiltered={Boolean(search)}
        noResults={{
          action:
            status === 'all'
              ? undefined
              : { label: 'Search all clients', onPress: () => setStatus('all') },
        }}
      />
      {countsByStatus.all > 0 && <FloatingAddButton label="New client" onPress={openNewClient} />}
    </Screen>
  );
}
