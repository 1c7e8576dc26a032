import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { api } from '../../../api/api';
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
import { ClientPickerSheet } from '../../clients/components/ClientPickerSheet';
import { ALL_READ, READ_FILTERS } from '../../notifications/readFilters';
import { ThreadRow } from '../components/ThreadRow';

export function InboxScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unread = filter === 'unread';
  const threads = usePagedQuery(api.endpoints.listThreads, { search, unread });
  const openPicker = () => setIsPickerOpen(true);

  return (
    <Screen>
      <ScreenHeader large title="Messages" onBack={navigation.goBack}>
        <SearchField label="Search messages" placeholder="Client or address" onSearch={setSearch} />
        <ChipGroup label="Show" options={READ_FILTERS} value={filter} onChange={setFilter} />
      </ScreenHeader>
      <PagedList
        {...threads}
        isFiltered={unread || Boolean(search)}
        noResults={search ? undefined : ALL_READ}
        empty={{
          icon: MessageCircle,
          title: 'No messages yet',
          message: 'Conversations with your clients appear here.',
          action: { label: 'Write a message', onPress: openPicker },
        }}
        renderItem={({ item }) => <ThreadRow thread={item} />}
      />
      <FloatingAddButton label="New message" icon={SquarePen} onPress={openPicker} />
      <ClientPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(client) => navigation.navigate(ROUTES.Thread, { clientId: client.id })}
      />
    </Screen>
  );
}
