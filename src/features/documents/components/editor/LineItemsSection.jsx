import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Field, MenuGroup, MenuRow, Section, useSheetState } from '../../../../design-system';
import { useIncomingItems } from '../../hooks/useIncomingItems';
import { mergeLineItems } from '../../lineItems';
import { AddItemSheet } from './AddItemSheet';
import { LineItemRow } from './LineItemRow';
import { LineItemSheet } from './LineItemSheet';

function getFirstMessage(errorsByField = {}) {
  return Object.values(errorsByField)[0]?.message;
}

export function LineItemsSection({ form, kind, products }) {
  const { control } = form;
  const { fields, update, remove, move, replace } = useFieldArray({ control, name: 'items' });
  const { errors } = useFormState({ control, name: 'items' });
  const propertyId = useWatch({ control, name: 'propertyId' });
  const [isAdding, setIsAdding] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const itemSheet = useSheetState();
  const editedIndex = itemSheet.subject?.index;

  function addItems(items) {
    form.clearErrors('items');
    replace(mergeLineItems(form.getValues('items'), items));
  }

  useIncomingItems(control, products, addItems);

  function saveItem(item) {
    if (editedIndex === undefined) addItems([item]);
    else update(editedIndex, item);
    itemSheet.close();
  }

  function removeItem() {
    remove(editedIndex);
    itemSheet.close();
  }

  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };

  return (
    <Section title="Items" action={fields.length > 1 ? reorderAction : undefined}>
      <Field error={errors.items?.message}>
        <MenuGroup>
          {fields.map((item, index) => (
            <LineItemRow
              key={item.id}
              item={item}
              index={index}
              isLast={index === fields.length - 1}
              isReordering={isReordering}
              error={getFirstMessage(errors.items?.[index])}
              onEdit={itemSheet.open}
              onMove={move}
            />
          ))}
          <MenuRow
            icon={Plus}
            title="Add item"
            subtitle={
              fields.length === 0 ? 'From your price book, a measurement or your own' : undefined
            }
            trailing={null}
            onPress={() => setIsAdding(true)}
          />
        </MenuGroup>
      </Field>
      <AddItemSheet
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
        products={products}
        propertyId={propertyId}
        canMeasure={kind.canMeasure}
        onSelect={(item) => itemSheet.open({ item })}
      />
      {itemSheet.subject && (
        <LineItemSheet
          key={itemSheet.key}
          isOpen={itemSheet.isOpen}
          onClose={itemSheet.close}
          item={itemSheet.subject.item}
          products={products}
          canBeOptional={kind.hasOptionalItems}
          onSave={saveItem}
          onRemove={editedIndex === undefined ? undefined : removeItem}
        />
      )}
    </Section>
  );
}
