import { createContext, useContext } from 'react';

/**
 * `{ KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView, SheetPanel }`. The root
 * provider supplies them, so that the portal's first load holds none of their libraries.
 */
export const PlatformViewsContext = createContext(null);

export function usePlatformViews() {
  return useContext(PlatformViewsContext);
}
