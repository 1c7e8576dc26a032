import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { EmptyView } from '../../../design-system';
import { ClientPickerSheet } from '../../clients/components/ClientPickerSheet';
import { PropertyPickerSheet } from '../../clients/components/PropertyPickerSheet';

/** The first step of a screen that was opened without a property. */
export function PropertyChooser({
  message = "Your work is saved on the client's property.",
  onSelect,
}) {
  const [openSheet, setOpenSheet] = useState('client');
  const [clientId, setClientId] = useState(null);

  function selectClient(client) {
    if (client.properties.length === 1) {
      onSelect(client.properties[0]);
      return;
    }
    setClientId(client.id);
    setOpenSheet('property');
  }

  return (
    <>
      <EmptyView
        icon={House}
        title="Whose house is it?"
        message={message}
        action={{ label: 'Choose a client', onPress: () => setOpenSheet('client') }}
      />
      <ClientPickerSheet
        isOpen={openSheet === 'client'}
        onClose={() => setOpenSheet(null)}
        onSelect={selectClient}
      />
      <PropertyPickerSheet
        clientId={clientId}
        isOpen={openSheet === 'property'}
        onClose={() => setOpenSheet(null)}
        onSelect={onSelect}
      />
    </>
  );
}
