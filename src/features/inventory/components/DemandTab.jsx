import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useGetInventoryDemandQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { EmptyView, ScrollContent, ScrollListSkeleton, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { DemandCard } from './DemandCard';

export function DemandTab() {
  const navigation = useNavigation();
  const query = useGetInventoryDemandQuery();

  return (
    <QueryView query={query} skeleton={<ScrollListSkeleton />}>
      {({ items }) => (
        <ScrollContent onRefresh={query.refetch}>
          {items.length === 0 ? (
            <EmptyView
              icon={ClipboardList}
              title="No materials needed"
              message="Link price book products to items, and approved jobs add up here."
              action={{
                label: 'Open price book',
                onPress: () => navigation.navigate(ROUTES.PriceBook),
              }}
            />
          ) : (
            <Text variant="footnote" color="textSecondary">
              What approved installs still need.
            </Text>
          )}
          {items.map((demand) => (
            <DemandCard key={demand.id} demand={demand} />
          ))}
        </ScrollContent>
      )}
    </QueryView>
  );
}
