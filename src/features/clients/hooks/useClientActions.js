import { useNavigation } from '@react-navigation/native';
import { useDeleteClientMutation, useUpdateClientMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast, useConfirm } from '../../../design-system';

const STATUS_MESSAGES = { active: 'Marked Active', inactive: 'Marked Inactive' };

export function useClientActions(client) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [updateClient] = useUpdateClientMutation();
  const [deleteClient] = useDeleteClientMutation();

  async function setStatus(status) {
    const { error } = await updateClient({ id: client.id, body: { status } });
    if (error) showErrorToast(error);
    else showToast({ tone: 'success', message: STATUS_MESSAGES[status] });
  }

  async function offerInactiveStatus(reason) {
    const isConfirmed = await confirm({
      title: "Can't delete this client",
      message: reason,
      confirmLabel: client.status === 'active' ? 'Mark Inactive' : 'Keep Inactive',
    });
    if (isConfirmed && client.status === 'active') await setStatus('inactive');
  }

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this client?',
      message: `${client.name} will be deleted, with their properties, photos and estimates. This can't be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await deleteClient({ id: client.id });
    if (!error) {
      showToast({ tone: 'success', message: 'Client deleted' });
      navigation.goBack();
    } else if (error.code === 'client_has_history') {
      await offerInactiveStatus(error.message);
    } else {
      showErrorToast(error);
    }
  }

  return { setStatus, confirmAndDelete };
}
