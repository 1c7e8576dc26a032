import { useEffect } from 'react';
import { AppState } from 'react-native';

/** While `isEnabled`, calls `callback` at once and on each return from another app or tab. */
export function useForegroundEffect(callback, isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    callback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback, isEnabled]);
}
