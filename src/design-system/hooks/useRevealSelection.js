import { useEffect, useRef } from 'react';
import { useReducedMotion } from './useReducedMotion';

// Leaves part of the previous item visible, which shows that the row scrolls.
const SCROLL_MARGIN = 72;

/**
 * Keeps the item of `selectedValue` visible in a horizontal ScrollView, also on first layout. Pass
 * `scrollRef` to that view, and call `handleItemLayout(value, event)` from each item's `onLayout`.
 */
export function useRevealSelection(selectedValue) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  useEffect(() => {
    const x = offsetsRef.current.get(selectedValue);
    if (x !== undefined) scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedValue, isMotionReduced]);

  function handleItemLayout(value, event) {
    const x = Math.max(0, event.nativeEvent.layout.x - SCROLL_MARGIN);
    const isFirstLayout = !offsetsRef.current.has(value);
    offsetsRef.current.set(value, x);
    if (isFirstLayout && value === selectedValue)
      scrollRef.current?.scrollTo({ x, animated: false });
  }

  return { scrollRef, handleItemLayout };
}
