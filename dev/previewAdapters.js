import { createBrowserAdapters } from '../src/adapters/browser';
import { pdf } from '../src/adapters/browser/pdf';
import { documents } from './standIns/documents';
import { files } from './standIns/files';
import { location } from './standIns/location';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { PreviewMap } from './standIns/PreviewMap';
import { PreviewRecorder } from './standIns/PreviewRecorder';
import { PreviewPdfViewer } from './standIns/PreviewPdfViewer';
import { createFakePushService } from './standIns/pushService';

/** Returns the portal's browser adapters plus stand-ins for the features that only a phone has. */
export function createPreviewAdapters({ baseUrl }) {
  const push = createFakePushService();
  // For the browser console and end-to-end tests.
  window.pushService = push;
  return {
    ...createBrowserAdapters({ baseUrl }),
    documents,
    files,
    location,
    push,
    // On a phone the page opens beside the app, which keeps its state.
    browser: { openPage: async (url) => window.open(url, '_blank', 'noopener') },
    pdf: { ...pdf, Viewer: PreviewPdfViewer },
    Map: PreviewMap,
    Recorder: PreviewRecorder,
    DatePicker: PreviewDatePicker,
  };
}
