import { createContext, useContext } from 'react';

export const noOpHaptics = { trigger() {} };

export const HapticsContext = createContext(noOpHaptics);

/** Returns `{ trigger('selection' | 'impact' | 'success' | 'error') }`. */
export function useHaptics() {
  return useContext(HapticsContext);
}
