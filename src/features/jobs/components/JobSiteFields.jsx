import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PickerField } from '../../../design-system';
import { ClientPickerSheet } from '../../clients/components/ClientPickerSheet';
import { PropertyPickerSheet } from '../../clients/components/PropertyPickerSheet';

/** The form's `client` and `property`. A saved job keeps its client. */
export function JobSiteFields({ control, canChangeClient }) {
  const { field: client, fieldState } = useController({ control, name: 'client' });
  const { field: property } = useController({ control, name: 'property' });
  const [openPicker, setOpenPicker] = useState(null);

  function selectClient(nextClient) {
    client.onChange(nextClient);
    property.onChange(nextClient.properties.length === 1 ? nextClient.properties[0] : null);
  }

  return (
    <>
      {canChangeClient && (
        <PickerField
          label="Client"
          placeholder="Choose a client"
          valueLabel={client.value?.name}
          error={fieldState.error?.message}
          onPress={() => setOpenPicker('client')}
        />
      )}
      <ClientPickerSheet
        isOpen={openPicker === 'client'}
        onClose={() => setOpenPicker(null)}
        onSelect={selectClient}
      />
      {client.value && (
        <>
          <PickerField
            label="Property"
            placeholder="Choose a property"
            valueLabel={property.value?.address}
            onPress={() => setOpenPicker('property')}
          />
          <PropertyPickerSheet
            clientId={client.value.id}
            isOpen={openPicker === 'property'}
            onClose={() => setOpenPicker(null)}
            onSelect={property.onChange}
          />
        </>
      )}
    </>
  );
}
