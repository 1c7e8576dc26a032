import { ROUTES } from '../../src/navigation/routeNames';
import { ApiClient } from '../support/ApiClient';
import { expect, test } from '../support/fixtures';
import { settings } from '../support/settings.cjs';
import { captureLargeText, captureTall, captureVariants, VIEWPORTS } from './captureVariants';
import { SCREENS } from './screens';
import { OUTPUT_DIRECTORY, readSessionFile } from './sessionFile';
import { STATES } from './states';

const CONTAINER_ROUTES = [ROUTES.Main, ROUTES.Tabs];
const STAFF_ROLES = ['admin', 'office', 'crew'];
const QUIET_PERIOD_MS = 500;

test.use({ viewport: VIEWPORTS[360] });

/** Returns a function that resolves once no request has been pending for a moment. */
function watchRequests(page, ignoredResourceType) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (request.resourceType() !== ignoredResourceType) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  return async function waitForRequests() {
    do {
      await page.waitForTimeout(QUIET_PERIOD_MS);
    } while (pendingRequests.size > 0);
  };
}

/** dev/main.jsx exposes `navigationRef`. */
async function navigateTo(page, screen, records) {
  const params = screen.getParams?.(records);
  const action = screen.isTab
    ? [ROUTES.Tabs, { screen: screen.route, params }]
    : [screen.route, params];
  await page.evaluate((args) => window.navigationRef.navigate(...args), action);
}

function listStateNames(screen) {
  if (screen.states) return screen.states;
  // A screen with params shows a record, and the empty company has none.
  return Object.keys(STATES).filter((stateName) => !(screen.getParams && stateName === 'empty'));
}

for (const screen of SCREENS) {
  const { route, role = 'admin', variant } = screen;
  const screenName = [role ?? 'visitor', route, variant].filter(Boolean).join('-');
  const widths = STAFF_ROLES.includes(role) ? [360, 430] : [360, 430, 1280];

  for (const stateName of listStateNames(screen)) {
    test(`${screenName}/${stateName}`, async ({ openApp, page, request }) => {
      const state = STATES[stateName];
      const { demoTokens, emptyTokens, records } = readSessionFile();
      const tokens = state.usesEmptyCompany ? emptyTokens : demoTokens;
      const waitForScreen = watchRequests(page, stateName === 'loading' ? 'xhr' : undefined);

      await state.beforeLoad?.(page);
      if (role) {
        await openApp(new ApiClient(request, tokens[role]));
        await page.getByRole('tablist').first().waitFor();
        await state.afterLoad?.(page);
        await navigateTo(page, screen, records);
      } else {
        await page.goto(screen.getUrl?.(records) ?? settings.previewUrl);
        await waitForScreen();
        await state.afterLoad?.(page);
      }
      if (state.hasResponses) await screen.interact?.(page, records);
      if (state.hasResponses) {
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      }
      await waitForScreen();

      const pathPrefix = `${OUTPUT_DIRECTORY}/${screenName}/${stateName}`;
      await captureVariants(page, pathPrefix, widths);
      if (stateName === 'filled') {
        await captureTall(page, pathPrefix);
        await captureLargeText(page, pathPrefix);
      }
    });
  }
}

test('every route is captured', () => {
  const knownRoutes = [
    ...CONTAINER_ROUTES,
    ...SCREENS.map((screen) => screen.resultRoute ?? screen.route),
  ];

  expect(Object.values(ROUTES).filter((route) => !knownRoutes.includes(route))).toEqual([]);
});
