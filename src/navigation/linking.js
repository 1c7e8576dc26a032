import { ROUTES } from './routeNames';

/** Opens `eavelight://p/<token>`, and `/p/<token>` in a browser, above the main screen. */
export const linking = {
  prefixes: ['eavelight://'],
  config: {
    initialRouteName: ROUTES.Main,
    screens: {
      [ROUTES.PortalLink]: 'p/:token',
      // The link in the email about unread messages. A param, unlike nested state, outlasts sign-in.
      [ROUTES.Main]: ':tab(inbox)',
    },
  },
  // The server serves the portal only at its linked paths, so any other would fail on reload.
  getPathFromState: (state) => {
    const route = state.routes[state.index ?? state.routes.length - 1];
    return route.name === ROUTES.PortalLink ? `/p/${route.params.token}` : '/';
  },
};
