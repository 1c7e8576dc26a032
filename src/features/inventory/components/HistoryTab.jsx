import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { api } from '../../../api/api';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { PagedList } from '../../../design-system';
import { MovementCard } from './MovementCard';

export const EMPTY_HISTORY = {
  icon: ArrowLeftRight,
  title: 'No movements yet',
  message: 'Every delivery, transfer, count and use on a job is listed here.',
};

function renderMovement({ item }) {
  return <MovementCard movement={item} />;
}

export function HistoryTab() {
  const movements = usePagedQuery(api.endpoints.listMovements);
  return <PagedList {...movements} renderItem={renderMovement} empty={EMPTY_HISTORY} />;
}
