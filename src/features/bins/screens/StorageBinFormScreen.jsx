import { yupResolver } from '@hookform/resolvers/yup';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useForm } from 'react-hook-form';
import {
  useCreateStorageBinMutation,
  useDeleteStorageBinMutation,
  useUpdateStorageBinMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  Button,
  FormContent,
  Screen,
  ScreenHeader,
  showToast,
  StickyFooter,
  useConfirm,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { PropertyChooser } from '../../tracing/components/PropertyChooser';
import { DetailFields, NumberField } from '../components/binFields';
import { formatBinTitle } from '../describeBin';
import { binSchema, getBinValues, newBinSchema } from '../schemas';

function DeleteBinButton({ bin, onDeleted }) {
  const confirm = useConfirm();
  const [deleteBin] = useDeleteStorageBinMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${formatBinTitle(bin)}?`,
      message: 'Its history is deleted too, and its number can be used again.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await deleteBin({ id: bin.id }).unwrap().then(onDeleted, showErrorToast);
  }

  return (
    <Button label="Delete bin" icon={Trash2} variant="dangerGhost" onPress={confirmDeletion} />
  );
}

function BinForm({ bin, propertyId, navigation }) {
  const [createBin] = useCreateStorageBinMutation();
  const [updateBin] = useUpdateStorageBinMutation();
  const form = useForm({
    defaultValues: getBinValues(bin),
    resolver: yupResolver(bin ? binSchema : newBinSchema),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const request = bin
      ? updateBin({ id: bin.id, body: { ...values, version: bin.version } })
      : createBin({ body: { ...values, propertyId } });
    const savedBin = await request.unwrap();
    showToast({ tone: 'success', message: `${formatBinTitle(savedBin)} saved` });
    allowLeaving();
    if (bin) navigation.goBack();
    else navigation.replace(ROUTES.StorageBin, { binId: savedBin.id });
  });

  function leaveDeletedBin() {
    showToast({ tone: 'success', message: 'Bin deleted' });
    allowLeaving();
    // The bin's own screen is below this one.
    navigation.pop(2);
  }

  return (
    <>
      <FormContent>
        <NumberField
          control={form.control}
          optional={!bin}
          hint={bin ? undefined : 'Leave it empty for the next free number.'}
        />
        <DetailFields control={form.control} />
        {bin && <DeleteBinButton bin={bin} onDeleted={leaveDeletedBin} />}
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Button label="Save bin" loading={isSubmitting} onPress={submit} />
      </StickyFooter>
    </>
  );
}

export function StorageBinFormScreen({ navigation, route }) {
  const { bin, propertyId, address = bin?.property.address } = route.params ?? {};

  function selectProperty(property) {
    navigation.setParams({ propertyId: property.id, address: property.address });
  }

  return (
    <Screen>
      <ScreenHeader
        title={bin ? 'Edit bin' : 'New bin'}
        subtitle={address}
        onBack={navigation.goBack}
      />
      {bin || propertyId ? (
        <BinForm bin={bin} propertyId={propertyId} navigation={navigation} />
      ) : (
        <PropertyChooser message="A bin holds one property's lights." onSelect={selectProperty} />
      )}
    </Screen>
  );
}
