import { yupResolver } from '@hookform/resolvers/yup';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import {
  useArchiveInventoryItemMutation,
  useCreateInventoryItemMutation,
  useUpdateInventoryItemMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  Button,
  FormContent,
  FormTextField,
  Screen,
  ScreenHeader,
  showToast,
  StickyFooter,
  useConfirm,
} from '../../../design-system';
import { FieldRow } from '../../../forms/FieldRow';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { itemSchema } from '../schemas';

function getDefaultValues({ name = '', sku, unit = 'each', lowStockQty, version } = {}) {
  return { name, sku: sku ?? '', unit, lowStockQty: String(lowStockQty ?? ''), version };
}

export function InventoryItemFormScreen({ navigation, route }) {
  const item = route.params?.item;
  const confirm = useConfirm();
  const [createItem] = useCreateInventoryItemMutation();
  const [updateItem] = useUpdateInventoryItemMutation();
  const [archiveItem] = useArchiveInventoryItemMutation();
  const form = useForm({
    defaultValues: getDefaultValues(item),
    resolver: yupResolver(itemSchema),
  });
  const { control } = form;
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    const saved = await (item ? updateItem({ id: item.id, body }) : createItem({ body })).unwrap();
    showToast({ tone: 'success', message: 'Item saved' });
    allowLeaving();
    if (item) navigation.goBack();
    else navigation.replace(ROUTES.InventoryItem, { itemId: saved.id });
  });

  async function removeItem() {
    const isConfirmed = await confirm({
      title: `Remove ${item.name}?`,
      message: 'Its movements stay in the history, and its products are unlinked.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await archiveItem({ id: item.id }).unwrap();
      showToast({ tone: 'success', message: 'Item removed' });
      allowLeaving();
      navigation.popTo(ROUTES.Inventory);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={item ? 'Edit item' : 'New item'} onBack={navigation.goBack} />
      <FormContent>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="C9 socket line, warm white"
          autoFocus={!item}
        />
        <FieldRow>
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            hint="Such as ft or each"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="sku"
            label="SKU"
            optional
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="lowStockQty"
          label="Low-stock level"
          optional
          hint="The Dashboard warns you when this many or fewer are on hand."
          inputMode="numeric"
        />
        {item && (
          <Button label="Remove item" icon={Trash2} variant="dangerGhost" onPress={removeItem} />
        )}
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Button label="Save item" loading={isSubmitting} onPress={submit} />
      </StickyFooter>
    </Screen>
  );
}
