// The video opens on the photo, fades to the mockup, and then loops its animation.
export const FRAME_RATE = 24;
export const FRAME_COUNT = 10 * FRAME_RATE;

const FADE_START_MS = 1000;
const FADE_DURATION_MS = 1500;

/** The first instant at which the photo has faded out. */
export const POSTER_TIME_MS = FADE_START_MS + FADE_DURATION_MS;

const LONG_EDGE_PX = 1280;
// Some Android encoders refuse a width or height that is not a multiple of this.
const MACROBLOCK_PX = 16;
// Photos beyond 16:9 or 9:16 are cropped.
const MAX_ASPECT_RATIO = 16 / 9;

export function getFrameTimeMs(frameIndex) {
  return (frameIndex * 1000) / FRAME_RATE;
}

export function calculatePhotoOpacity(timeMs) {
  'worklet';
  return 1 - Math.min(Math.max((timeMs - FADE_START_MS) / FADE_DURATION_MS, 0), 1);
}

/** Returns the video's `width` and `height` in pixels, close to the aspect ratio of `photo`. */
export function calculateVideoSize({ width, height }) {
  const aspectRatio = Math.min(Math.max(width / height, height / width), MAX_ASPECT_RATIO);
  const shortEdge = Math.round(LONG_EDGE_PX / aspectRatio / MACROBLOCK_PX) * MACROBLOCK_PX;
  return width >= height
    ? { width: LONG_EDGE_PX, height: shortEdge }
    : { width: shortEdge, height: LONG_EDGE_PX };
}
