import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { PagedList } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { MovementCard } from './MovementCard';

export const EMPTY_HISTORY = {
  icon: ArrowLeftRight,
  title: 'No movements yet',
  message: 'Every delivery, transfer, count and use on a job is listed here.',
};

export function HistoryTab() {
  const navigation = useNavigation();
  const movements = usePagedQuery(api.endpoints.listMovements);

  function renderMovement({ item: movement }) {
    const openItem = () => navigation.navigate(ROUTES.InventoryItem, { itemId: movement.itemId });
    return <MovementCard movement={movement} onPress={openItem} />;
  }

  return <PagedList {...movements} renderItem={renderMovement} empty={EMPTY_HISTORY} />;
}
