import { yupResolver } from '@hookform/resolvers/yup';
import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { api, useCreatePropertyMutation } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Button, InlineList, MenuRow, Sheet } from '../../../design-system';
import { AddressField } from '../../properties/components/AddressField';
import { PropertyThumbnail } from '../../properties/components/PropertyThumbnail';
import { addressSchema } from '../../properties/schemas';
import { QuickAddSheet } from './QuickAddSheet';

const EMPTY = { icon: House, title: 'No properties yet', message: 'Add the address to continue.' };

function PropertyOptions({ clientId, onSelect }) {
  const properties = usePagedQuery(api.endpoints.listProperties, { clientId });
  return (
    <InlineList
      {...properties}
      gap={0}
      empty={EMPTY}
      renderItem={(property) => (
        <MenuRow
          title={property.address}
          leading={<PropertyThumbnail property={property} size={44} />}
          trailing={null}
          onPress={() => onSelect(property)}
        />
      )}
    />
  );
}

/** Picks or creates a property of a client. Calls `onClose`, then `onSelect(property)`. */
export function PropertyPickerSheet({ clientId, isOpen, onClose, onSelect }) {
  const [isAdding, setIsAdding] = useState(false);
  const [createProperty] = useCreatePropertyMutation();
  const form = useForm({ defaultValues: { address: '' }, resolver: yupResolver(addressSchema) });

  function selectProperty(property) {
    onClose();
    onSelect(property);
  }

  async function addProperty({ address }) {
    selectProperty(await createProperty({ body: { clientId, address } }).unwrap());
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title="Choose a property"
        padded={false}
        footer={
          <Button
            label="New property"
            icon={HousePlus}
            variant="secondary"
            onPress={() => setIsAdding(true)}
          />
        }
      >
        <PropertyOptions key={clientId} clientId={clientId} onSelect={selectProperty} />
      </Sheet>
      <QuickAddSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        title="New property"
        form={form}
        submitLabel="Save property"
        onSave={addProperty}
      >
        <AddressField control={form.control} />
      </QuickAddSheet>
    </>
  );
}
