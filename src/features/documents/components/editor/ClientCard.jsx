import { skipToken } from '@reduxjs/toolkit/query';
import House from 'lucide-react-native/icons/house';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useGetClientQuery } from '../../../../api/api';
import { Avatar, Field, MenuGroup, MenuRow } from '../../../../design-system';
import { ClientPickerSheet } from '../../../clients/components/ClientPickerSheet';
import { PropertyPickerSheet } from '../../../clients/components/PropertyPickerSheet';
import { PropertyThumbnail } from '../../../properties/components/PropertyThumbnail';
import { getDefaultPropertyId } from '../../documentForm';

export function ClientCard({ form, isClientFixed }) {
  const { control, setValue } = form;
  const { field: clientField, fieldState } = useController({ control, name: 'clientId' });
  const clientId = clientField.value;
  const propertyId = useWatch({ control, name: 'propertyId' });
  const [openPicker, setOpenPicker] = useState(null);
  // Shown until the query has loaded the picked client.
  const [pickedClient, setPickedClient] = useState(null);
  const { currentData } = useGetClientQuery(clientId ? { id: clientId } : skipToken);
  const client = currentData ?? pickedClient;
  const property = client?.properties.find(({ id }) => id === propertyId);

  function selectClient(nextClient) {
    if (nextClient.id === clientId) return;
    setPickedClient(nextClient);
    clientField.onChange(nextClient.id);
    setValue('propertyId', getDefaultPropertyId(nextClient));
    setValue('projectId', null);
    setValue('jobId', null);
    setValue('designIds', []);
  }

  return (
    <Field error={fieldState.error?.message}>
      <MenuGroup>
        {client ? (
          <MenuRow
            leading={<Avatar name={client.name} size={36} />}
            title={client.name}
            subtitle={client.email ?? "No email address, so you'll get a link to share"}
            onPress={isClientFixed ? undefined : () => setOpenPicker('client')}
          />
        ) : (
          <MenuRow
            icon={UserPlus}
            title="Choose a client"
            disabled={isClientFixed}
            onPress={() => setOpenPicker('client')}
          />
        )}
        {client && (
          <MenuRow
            icon={House}
            leading={property && <PropertyThumbnail property={property} size={36} />}
            title={property?.address ?? 'Choose a property'}
            onPress={() => setOpenPicker('property')}
          />
        )}
      </MenuGroup>
      <ClientPickerSheet
        isOpen={openPicker === 'client'}
        onClose={() => setOpenPicker(null)}
        onSelect={selectClient}
      />
      <PropertyPickerSheet
        clientId={clientId}
        isOpen={openPicker === 'property'}
        onClose={() => setOpenPicker(null)}
        onSelect={({ id }) => setValue('propertyId', id, { shouldDirty: true })}
      />
    </Field>
  );
}
