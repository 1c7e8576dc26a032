export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, which competes with the signature pad, the
  // before and after divider and the maps. The swipe from the edge remains.
  fullScreenGestureEnabled: false,
};
