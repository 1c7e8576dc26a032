import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useGetInventoryItemQuery, useListInventoryItemsQuery } from '../../../api/api';
import { OptionSheet, PickerField } from '../../../design-system';
import { formatStock } from '../stock';

function createItemOption(item) {
  const details = [item.sku, `${formatStock(item.onHand, item)} on hand`];
  return { value: item.id, label: item.name, description: details.filter(Boolean).join(' · ') };
}

/** Picks an inventory item's id. With `clearLabel`, the sheet also offers null. */
export function FormItemField({ control, name, label, clearLabel, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const listQuery = useListInventoryItemsQuery(isOpen ? { search } : skipToken);
  const { currentData: item } = useGetInventoryItemQuery(
    field.value ? { id: field.value } : skipToken,
  );
  const options = (listQuery.data?.items ?? []).map(createItemOption);
  const clearOptions = clearLabel && field.value ? [{ value: null, label: clearLabel }] : [];

  function openSheet() {
    setSearch('');
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={field.value ? (item?.name ?? 'Loading…') : undefined}
        placeholder={clearLabel ?? 'Choose an item'}
        error={fieldState.error?.message}
        onPress={openSheet}
        {...props}
      />
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[...clearOptions, ...options]}
        value={field.value}
        onSelect={(itemId) => field.onChange(itemId)}
        onSearch={setSearch}
        isLoading={listQuery.isLoading}
        error={listQuery.error}
        onRetry={listQuery.refetch}
        emptyMessage={search ? undefined : 'The office adds items under More, Inventory.'}
      />
    </>
  );
}
