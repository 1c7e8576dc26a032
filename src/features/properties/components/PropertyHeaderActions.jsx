import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useDeletePropertyMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { IconButton, showToast, useConfirm } from '../../../design-system';

export function PropertyHeaderActions({ property, onEdit }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [deleteProperty] = useDeletePropertyMutation();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: 'Delete this property?',
      message: `${property.address} will be deleted, with its photos and measurements. This can't be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;

    const { error } = await deleteProperty({ id: property.id });
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast({ tone: 'success', message: 'Property deleted' });
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Pencil} label="Edit property" onPress={onEdit} />
      <IconButton icon={Trash} label="Delete property" color="danger" onPress={confirmAndDelete} />
    </>
  );
}
