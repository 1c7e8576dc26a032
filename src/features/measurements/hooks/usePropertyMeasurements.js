import { api } from '../../../api/api';
import { useFullList } from '../../../api/useFullList';

export function usePropertyMeasurements(propertyId) {
  return useFullList(api.endpoints.listMeasurements, { propertyId });
}
