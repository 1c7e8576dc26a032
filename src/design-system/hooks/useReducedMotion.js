import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

/** Subscribes to the system setting. The root provider calls it once, for ReducedMotionContext. */
export function useReducedMotionSetting() {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export function useReducedMotion() {
  return useContext(ReducedMotionContext);
}
