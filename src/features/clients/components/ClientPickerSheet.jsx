import { yupResolver } from '@hookform/resolvers/yup';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { api, useCreateClientMutation } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Button, InlineList, MenuRow, SearchField, Sheet } from '../../../design-system';
import { AddressField } from '../../properties/components/AddressField';
import { describeAddresses, describeContact } from '../clientSummary';
import { clientSchema, NEW_CLIENT_VALUES } from '../schemas';
import { ClientContactFields } from './ClientContactFields';
import { ClientPicture } from './ClientPicture';
import { QuickAddSheet } from './QuickAddSheet';

const EMPTY = { icon: Users, title: 'No active clients', message: 'Add a client to continue.' };
const NO_RESULTS = {
  icon: SearchX,
  title: 'No results',
  message: 'Inactive clients are not listed here.',
};

function ClientOptions({ search, onSelect }) {
  const clients = usePagedQuery(api.endpoints.listClients, { status: 'active', search });
  return (
    <InlineList
      {...clients}
      gap={0}
      empty={search ? NO_RESULTS : EMPTY}
      renderItem={(client) => (
        <MenuRow
          title={client.name}
          subtitle={describeAddresses(client) ?? describeContact(client)}
          leading={<ClientPicture client={client} size={44} />}
          trailing={null}
          onPress={() => onSelect(client)}
        />
      )}
    />
  );
}

/** Picks or creates an active client. Calls `onClose`, then `onSelect(client)`. */
export function ClientPickerSheet({ isOpen, onClose, onSelect }) {
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [createClient] = useCreateClientMutation();
  const form = useForm({ defaultValues: NEW_CLIENT_VALUES, resolver: yupResolver(clientSchema) });

  function closeSheet() {
    setSearch('');
    onClose();
  }

  function selectClient(client) {
    closeSheet();
    onSelect(client);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Choose a client"
        fullHeight
        padded={false}
        header={
          <SearchField
            label="Search clients"
            placeholder="Name, phone or address"
            onSearch={setSearch}
          />
        }
        footer={
          <Button
            label="New client"
            icon={UserPlus}
            variant="secondary"
            onPress={() => setIsAdding(true)}
          />
        }
      >
        <ClientOptions search={search} onSelect={selectClient} />
      </Sheet>
      <QuickAddSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title="New client"
        form={form}
        submitLabel="Save client"
        onSave={async (body) => selectClient(await createClient({ body }).unwrap())}
      >
        <ClientContactFields form={form} />
        <AddressField control={form.control} optional />
      </QuickAddSheet>
    </>
  );
}
