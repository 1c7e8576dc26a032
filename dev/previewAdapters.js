import { createBrowserAdapters } from '../src/adapters/browser';
import { location } from './standIns/location';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { PreviewMap } from './standIns/PreviewMap';

/** Returns the portal's browser adapters plus stand-ins for the features that only a phone has. */
export function createPreviewAdapters({ baseUrl }) {
  return {
    ...createBrowserAdapters({ baseUrl }),
    location,
    Map: PreviewMap,
    DatePicker: PreviewDatePicker,
  };
}
