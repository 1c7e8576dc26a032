import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { api, useReviewMovementMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { Button, PagedList, Screen, ScreenHeader } from '../../../design-system';
import { FieldRow } from '../../../forms/FieldRow';
import { ROUTES } from '../../../navigation/routeNames';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';
import { MovementCard } from '../components/MovementCard';

const EMPTY = {
  icon: CircleCheck,
  title: 'Nothing to review',
  message: 'Materials appear here when a crew logs more than a location had in stock.',
};

function ReviewActions({ movement: { id, itemId, fromLocationId } }) {
  const navigation = useNavigation();
  const [reviewMovement] = useReviewMovementMutation();
  const countParams = { kind: 'adjustment', itemId, locationId: fromLocationId };

  return (
    <FieldRow>
      <Button
        label="Count stock"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate(ROUTES.StockMovement, countParams)}
      />
      <Button
        label="Accept"
        size="small"
        onPress={() => reviewMovement({ id }).unwrap().catch(showErrorToast)}
      />
    </FieldRow>
  );
}

export function UsageReviewScreen({ navigation }) {
  const isAdmin = useIsAdmin();
  const movements = usePagedQuery(api.endpoints.listMovements, { needsReview: true });

  return (
    <Screen>
      <ScreenHeader
        title="Materials to review"
        subtitle={isAdmin ? undefined : 'Only an admin can accept these'}
        onBack={navigation.goBack}
      />
      <PagedList
        {...movements}
        renderItem={({ item }) => (
          <MovementCard movement={item}>
            {isAdmin && <ReviewActions key={item.id} movement={item} />}
          </MovementCard>
        )}
        empty={EMPTY}
      />
    </Screen>
  );
}
