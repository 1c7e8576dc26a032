import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { QueryView } from '../../../api/QueryView';
import {
  EmptyView,
  FloatingAddButton,
  MenuGroup,
  MenuRow,
  ScrollContent,
  ScrollListSkeleton,
  useSheetState,
} from '../../../design-system';
import { useLocationsQuery } from '../hooks/useLocationsQuery';
import { LOCATION_KINDS } from '../stock';
import { LocationSheet } from './LocationSheet';

// Lets the last row scroll above the floating button.
const CONTENT_STYLE = { paddingBottom: 96 };

export function LocationsTab() {
  const query = useLocationsQuery();
  const sheet = useSheetState();

  return (
    <>
      <QueryView query={query} skeleton={<ScrollListSkeleton rowCount={3} />}>
        {({ items: locations }) => (
          <ScrollContent onRefresh={query.refetch} contentStyle={CONTENT_STYLE}>
            {locations.length === 0 ? (
              <EmptyView
                icon={Warehouse}
                title="No locations yet"
                message="Add your warehouse and each truck that carries stock."
                action={{ label: 'Add location', icon: Plus, onPress: () => sheet.open(null) }}
              />
            ) : (
              <MenuGroup>
                {locations.map((location) => (
                  <MenuRow
                    key={location.id}
                    title={location.name}
                    icon={LOCATION_KINDS[location.kind].icon}
                    onPress={() => sheet.open(location)}
                  />
                ))}
              </MenuGroup>
            )}
          </ScrollContent>
        )}
      </QueryView>
      {query.data?.items.length > 0 && (
        <FloatingAddButton label="New location" onPress={() => sheet.open(null)} />
      )}
      <LocationSheet
        key={sheet.key}
        location={sheet.subject}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
