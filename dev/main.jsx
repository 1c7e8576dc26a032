import { createNavigationContainerRef } from '@react-navigation/native';
import { App } from '../src/app/App';
import '../web/page.css';
import { renderRoot } from '../web/renderRoot';
import { PhoneFrame } from './PhoneFrame';
import { createPreviewAdapters } from './previewAdapters';

const MAX_PHONE_WIDTH = 600;

// `npm run screenshots` opens each screen through this.
window.navigationRef = createNavigationContainerRef();

// The frame loads this page again in a phone-sized iframe, where the other branch runs.
renderRoot(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <PhoneFrame url={window.location.href} />
  ) : (
    <App
      adapters={createPreviewAdapters({ baseUrl: import.meta.env.API_URL })}
      navigationRef={window.navigationRef}
    />
  ),
);
