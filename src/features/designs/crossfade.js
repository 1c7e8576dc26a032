/**
 * Returns a keyframe's opacity at `position`, which counts steps through `sequence` and may exceed
 * one loop. Frames are stacked in index order, and the lower of the two visible ones stays opaque,
 * so the picture never dims in the middle of a step.
 */
export function calculateFrameOpacity(frameIndex, sequence, position) {
  'worklet';
  const step = Math.floor(position);
  const fraction = position - step;
  const fromIndex = sequence[step % sequence.length];
  const toIndex = sequence[(step + 1) % sequence.length];

  if (frameIndex === Math.min(fromIndex, toIndex)) return 1;
  if (frameIndex === toIndex) return fraction;
  return frameIndex === fromIndex ? 1 - fraction : 0;
}
