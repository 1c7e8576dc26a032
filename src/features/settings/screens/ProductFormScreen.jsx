import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import {
  useCreateProductMutation,
  useDeleteProductMutation,
  useUpdateProductMutation,
} from '../../../api/api';
import {
  createThemedStyles,
  FormSelectField,
  FormSwitch,
  FormTextField,
} from '../../../design-system';
import { LIGHT_TYPES } from '../../../lib/lightTypes';
import { formatCurrencyInput } from '../../../lib/money';
import { FormItemField } from '../../inventory/components/FormItemField';
import { SettingsForm } from '../components/SettingsForm';
import { SettingsPage } from '../components/SettingsPage';
import { productSchema } from '../schemas';

const LIGHT_TYPE_OPTIONS = [{ value: null, label: 'None' }, ...LIGHT_TYPES];
const NEW_PRODUCT_VALUES = {
  name: '',
  unitPrice: '',
  renewalPrice: '',
  unit: 'each',
  lightType: null,
  inventoryItemId: null,
  taxable: true,
};

function getDefaultValues({ id, unitPrice, renewalPrice = null, ...fields }) {
  return {
    ...fields,
    unitPrice: formatCurrencyInput(unitPrice),
    renewalPrice: renewalPrice === null ? '' : formatCurrencyInput(renewalPrice),
  };
}

export function ProductFormScreen({ route }) {
  const product = route.params?.product;
  const styles = useStyles();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [deleteProduct] = useDeleteProductMutation();

  async function saveProduct(body) {
    await (product ? updateProduct({ id: product.id, body }) : createProduct({ body })).unwrap();
    return 'Product saved';
  }

  const deleteAction = product && {
    label: 'Delete product',
    icon: Trash2,
    destructive: true,
    confirmation: {
      title: `Delete ${product.name}?`,
      message: 'Estimates and invoices that list it stay as they are.',
    },
    run: () => deleteProduct({ id: product.id }).unwrap(),
    successMessage: 'Product deleted',
  };

  return (
    <SettingsPage title={product ? 'Edit product' : 'New product'}>
      <SettingsForm
        schema={productSchema}
        defaultValues={product ? getDefaultValues(product) : NEW_PRODUCT_VALUES}
        onSave={saveProduct}
        action={deleteAction}
      >
        {({ control }) => (
          <>
            <FormTextField control={control} name="name" label="Name" autoFocus={!product} />
            <View style={styles.row}>
              <FormTextField
                control={control}
                name="unitPrice"
                label="Price"
                prefix="$"
                placeholder="0.00"
                inputMode="decimal"
                style={styles.column}
              />
              <FormTextField
                control={control}
                name="unit"
                label="Unit"
                hint="Such as ft or each"
                autoCapitalize="none"
                autoCorrect={false}
                style={styles.column}
              />
            </View>
            <FormTextField
              control={control}
              name="renewalPrice"
              label="Renewal price"
              optional
              hint="What a returning client pays once they own the lights."
              prefix="$"
              inputMode="decimal"
            />
            <FormSelectField
              control={control}
              name="lightType"
              label="Light type"
              hint="Permanent lighting gets no takedown job."
              options={LIGHT_TYPE_OPTIONS}
            />
            <FormItemField
              control={control}
              name="inventoryItemId"
              label="Inventory item"
              hint="Each unit on a new estimate counts as one unit of this item."
              clearLabel="Not tracked"
            />
            <FormSwitch
              control={control}
              name="taxable"
              label="Taxable"
              description="Turn off if your state doesn't tax this, as with labor or storage."
            />
          </>
        )}
      </SettingsForm>
    </SettingsPage>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
}));
