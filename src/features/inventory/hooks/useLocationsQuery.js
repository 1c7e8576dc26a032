import { useListLocationsQuery } from '../../../api/api';

// The API's largest page. Pickers and filters need every location at once.
const ALL_LOCATIONS = { limit: 200 };

export function useLocationsQuery() {
  return useListLocationsQuery(ALL_LOCATIONS);
}
