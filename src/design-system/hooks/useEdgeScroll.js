import { useEffect, useEffectEvent, useRef, useState } from 'react';

const EDGE_ZONE_HEIGHT = 56;
const STEP_DISTANCE = 8;
const STEP_INTERVAL_MS = 16;

/**
 * Returns -1 (up), 0 or 1 (down). A drag that starts near an edge causes no scrolling until
 * `translationY` shows that it has moved towards that edge.
 */
export function getScrollDirection({ absoluteY, translationY }, { top, bottom }) {
  if (translationY < 0 && absoluteY < top + EDGE_ZONE_HEIGHT) return -1;
  return translationY > 0 && absoluteY > bottom - EDGE_ZONE_HEIGHT ? 1 : 0;
}

/**
 * Scrolls the vertical scroll view that takes `scrollProps` while a drag is near its top or bottom.
 * Between `startDrag()` and `endDrag()`, pass each pan event to `trackDrag`.
 * `onDragScroll(distance)` reports how far the view has scrolled since the drag started.
 */
export function useEdgeScroll(onDragScroll) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  // `{ startOffset, viewport }`, or null between drags.
  const dragRef = useRef(null);
  const [direction, setDirection] = useState(0);

  const scrollOneStep = useEffectEvent(() => {
    const y = Math.max(offsetRef.current + direction * STEP_DISTANCE, 0);
    scrollRef.current.scrollTo({ y, animated: false });
  });

  useEffect(() => {
    if (direction === 0) return undefined;
    const timer = setInterval(scrollOneStep, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [direction]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    offsetRef.current = contentOffset.y;
    if (dragRef.current) onDragScroll(contentOffset.y - dragRef.current.startOffset);
  }

  function startDrag() {
    const drag = { startOffset: offsetRef.current, viewport: null };
    dragRef.current = drag;
    scrollRef.current.getNativeScrollRef().measureInWindow((left, top, width, height) => {
      drag.viewport = { top, bottom: top + height };
    });
  }

  function trackDrag(event) {
    const viewport = dragRef.current?.viewport;
    if (viewport) setDirection(getScrollDirection(event, viewport));
  }

  function endDrag() {
    dragRef.current = null;
    setDirection(0);
  }

  return {
    scrollProps: { ref: scrollRef, onScroll: handleScroll, scrollEventThrottle: STEP_INTERVAL_MS },
    startDrag,
    trackDrag,
    endDrag,
  };
}
