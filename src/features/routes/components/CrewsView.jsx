import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { EmptyView, ErrorView } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { useCrews } from '../../crews/useCrews';

/** Renders `children(crews)` once the company is known to have a crew. */
export function CrewsView({ skeleton, children }) {
  const navigation = useNavigation();
  const { crews, isLoading, error, refetch } = useCrews();
  if (crews.length > 0) return children(crews);
  if (isLoading) return skeleton;
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  return (
    <EmptyView
      icon={Truck}
      title="No crews yet"
      message="Jobs and routes are planned around each crew's hours and base."
      action={{ label: 'Add crew', onPress: () => navigation.navigate(ROUTES.CrewForm, {}) }}
    />
  );
}
