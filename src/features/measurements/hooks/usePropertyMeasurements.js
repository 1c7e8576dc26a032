import { useListMeasurementsQuery } from '../../../api/api';

const MAX_PAGE_SIZE = 200;

/** A property has few measurements, so they are read as one page. */
export function usePropertyMeasurements(propertyId) {
  return useListMeasurementsQuery({ propertyId, limit: MAX_PAGE_SIZE });
}
