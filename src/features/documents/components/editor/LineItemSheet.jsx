import { yupResolver } from '@hookform/resolvers/yup';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Button,
  createThemedStyles,
  DetailRow,
  FormSelectField,
  FormSwitch,
  FormTextField,
  MenuGroup,
  Sheet,
} from '../../../../design-system';
import { useCloseConfirmation } from '../../../../forms/useCloseConfirmation';
import { useSubmit } from '../../../../forms/useSubmit';
import { calculateLineTotal, formatCurrency, formatCurrencyInput } from '../../../../lib/money';
import { parseCurrency, parseQuantity } from '../../../../lib/numbers';
import {
  findItemProduct,
  formatProductPrice,
  getProductFields,
  pickLineItemFields,
} from '../../lineItems';
import { lineItemSchema } from '../../schemas';
import { FieldRow } from '../FieldRow';

function toItemFormValues(item, products) {
  return {
    ...pickLineItemFields(item),
    productId: findItemProduct(item, products)?.id ?? null,
    qty: String(item.qty),
    unitPrice: item.unitPrice === null ? '' : formatCurrencyInput(item.unitPrice),
  };
}

function LineTotal({ control }) {
  const styles = useStyles();
  const [qtyText, priceText] = useWatch({ control, name: ['qty', 'unitPrice'] });
  const qty = Math.max(parseQuantity(qtyText) ?? 0, 0);
  const unitPrice = Math.max(parseCurrency(priceText) ?? 0, 0);
  return (
    <DetailRow
      emphasized
      label="Amount"
      value={formatCurrency(calculateLineTotal({ qty, unitPrice }))}
      style={styles.total}
    />
  );
}

/** Edits a copy of `item` in a form of its own, so typing re-renders nothing in the editor. */
export function LineItemSheet({
  isOpen,
  onClose,
  item,
  products,
  canBeOptional,
  onSave,
  onRemove,
}) {
  const styles = useStyles();
  const form = useForm({
    defaultValues: toItemFormValues(item, products),
    resolver: yupResolver(lineItemSchema),
  });
  const { control } = form;
  const isOptional = useWatch({ control, name: 'optional' });
  const requestClose = useCloseConfirmation(form, onClose);
  const { submit } = useSubmit(form, (values) =>
    onSave(pickLineItemFields({ ...values, selected: values.optional && values.selected })),
  );

  const productOptions = [
    { value: null, label: 'Custom item' },
    ...products.map((product) => ({
      value: product.id,
      label: product.name,
      description: formatProductPrice(product),
      product,
    })),
  ];

  function applyProduct(_productId, { product }) {
    const fields = product
      ? { ...getProductFields(product), unitPrice: formatCurrencyInput(product.unitPrice) }
      : { lightType: null, inventoryItemId: null };
    Object.entries(fields).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );
  }

  return (
    <Sheet
      title={onRemove ? 'Edit item' : 'New item'}
      isOpen={isOpen}
      onClose={requestClose}
      footer={
        <>
          <LineTotal control={control} />
          <View style={styles.buttons}>
            {onRemove && (
              <Button label="Remove" icon={Trash2} variant="dangerGhost" onPress={onRemove} />
            )}
            <Button
              label={onRemove ? 'Save item' : 'Add to list'}
              onPress={submit}
              style={styles.mainButton}
            />
          </View>
        </>
      }
    >
      <FormSelectField
        control={control}
        name="productId"
        label="Product"
        options={productOptions}
        searchable={products.length > 12}
        onChange={applyProduct}
      />
      <FormTextField control={control} name="description" label="Description" maxLength={200} />
      <FieldRow>
        <FormTextField
          control={control}
          name="qty"
          label="Quantity"
          inputMode="decimal"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          placeholder="each"
          autoCapitalize="none"
          maxLength={20}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="unitPrice"
        label="Unit price"
        prefix="$"
        placeholder="0.00"
        inputMode="decimal"
        selectTextOnFocus
      />
      <MenuGroup>
        <FormSwitch inset control={control} name="taxable" label="Taxable" />
        {canBeOptional && (
          <FormSwitch
            inset
            control={control}
            name="optional"
            label="Optional extra"
            description="The client chooses whether to add it"
          />
        )}
        {isOptional && (
          <FormSwitch
            inset
            control={control}
            name="selected"
            label="Preselected"
            description="Starts switched on, and counts in the total"
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  total: { paddingVertical: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));
