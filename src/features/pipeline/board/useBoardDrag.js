import { useEffect, useState } from 'react';
import {
  clamp,
  measure,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useHaptics } from '../../../design-system';
import { calculateAutoScrollSpeed, findColumnIndex } from './geometry';

/**
 * Tracks one dragged card on the UI thread, and scrolls the board while it is near an edge.
 * `handlers` holds the worklets that a card's gesture calls. `onDrop(opportunity, columnIndex)`
 * runs when the card is released.
 */
export function useBoardDrag({ layout, scrollRef, scrollX, onDrop }) {
  const haptics = useHaptics();
  const boardRef = useAnimatedRef();
  const [draggedOpportunity, setDraggedOpportunity] = useState(null);
  const [targetIndex, setTargetIndex] = useState(null);
  // The opportunity, and where its card and the pointer started on the board; null between drags.
  const origin = useSharedValue(null);
  const translation = useSharedValue({ x: 0, y: 0 });

  const hoveredIndex = useDerivedValue(() => {
    const start = origin.get();
    return start && findColumnIndex(start.pointerX + translation.get().x + scrollX.get(), layout);
  });

  function showDrag(opportunity) {
    haptics.trigger('impact');
    setDraggedOpportunity(opportunity);
  }

  function showTarget(index, previousIndex) {
    if (index !== null && previousIndex !== null) haptics.trigger('selection');
    setTargetIndex(index);
  }

  useAnimatedReaction(
    () => hoveredIndex.get(),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(showTarget, index, previousIndex);
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const start = origin.get();
    if (!start) return;
    const translationX = translation.get().x;
    const speed = calculateAutoScrollSpeed(start.pointerX + translationX, translationX, layout);
    if (speed === 0) return;
    const distance = (speed * (timeSincePreviousFrame ?? 0)) / 1000;
    scrollX.set(clamp(scrollX.get() + distance, 0, layout.maxScrollX));
    scrollTo(scrollRef, scrollX.get(), 0, false);
  }, false);

  const isDragging = draggedOpportunity !== null;
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  const overlayStyle = useAnimatedStyle(() => {
    const start = origin.get();
    if (!start) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: start.cardX + translation.get().x },
        { translateY: start.cardY + translation.get().y },
        { rotate: '2deg' },
      ],
    };
  });

  function startDrag(opportunity, event) {
    'worklet';
    const { pageX, pageY } = measure(boardRef);
    const pointerX = event.absoluteX - pageX;
    const cardY = event.absoluteY - pageY - event.y;
    translation.set({ x: 0, y: 0 });
    origin.set({ opportunity, pointerX, cardX: pointerX - event.x, cardY });
    scheduleOnRN(showDrag, opportunity);
  }

  function updateDrag(event) {
    'worklet';
    translation.set({ x: event.translationX, y: event.translationY });
  }

  function endDrag(isDropped) {
    'worklet';
    if (isDropped) scheduleOnRN(onDrop, origin.get().opportunity, hoveredIndex.get());
    scheduleOnRN(setDraggedOpportunity, null);
    origin.set(null);
  }

  return {
    boardRef,
    draggedOpportunity,
    targetIndex,
    overlayStyle,
    handlers: { startDrag, updateDrag, endDrag },
  };
}
