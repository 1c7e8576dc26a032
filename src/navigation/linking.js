import { ROUTES } from './routeNames';

/** Opens `eavelight://p/<token>`, and `/p/<token>` in a browser, above the main screen. */
export const linking = {
  // The phone hands over only the https links of the host that the app was built for.
  prefixes: ['eavelight://', 'https://*'],
  config: {
    initialRouteName: ROUTES.Main,
    screens: {
      [ROUTES.PortalLink]: 'p/:token',
      // The links in the email about unread messages and on bin labels. A param, unlike nested
      // state, outlasts sign-in.
      [ROUTES.Main]: { path: ':tab(inbox)', alias: ['b/:binPropertyId'] },
    },
  },
  // The server serves the portal only at its linked paths, so any other would fail on reload.
  getPathFromState: (state) => {
    const route = state.routes[state.index ?? state.routes.length - 1];
    return route.name === ROUTES.PortalLink ? `/p/${route.params.token}` : '/';
  },
};
