import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useHaptics } from '../../../design-system';
import {
  calculateVideoSize,
  FRAME_COUNT,
  FRAME_RATE,
  getFrameTimeMs,
  POSTER_TIME_MS,
} from '../timeline';

const PROGRESS_STEP_FRAME_COUNT = 6;

/**
 * Records the Recorder of `recorderRef`, whose scene follows the shared value `timeMs`. `status` is
 * 'idle', 'recording', 'failed' or 'done', and the last comes with `video` and `poster`.
 */
export function useVideoExport(recorderRef, photo) {
  const haptics = useHaptics();
  const timeMs = useSharedValue(POSTER_TIME_MS);
  const controllerRef = useRef(null);
  const [state, setState] = useState({ status: 'idle' });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function showFrame(frameIndex) {
    timeMs.set(getFrameTimeMs(frameIndex));
    if (frameIndex % PROGRESS_STEP_FRAME_COUNT === 0) {
      setState({ status: 'recording', progress: frameIndex / FRAME_COUNT });
    }
  }

  async function recordFiles(signal) {
    const recorder = recorderRef.current;
    const poster = await recorder.captureStill({ fileName: `poster-${Date.now()}.jpg` });
    // The phone draws a new `timeMs` a frame later, and the first frame must show the photo.
    showFrame(0);
    const video = await recorder.recordVideo({
      fileName: 'lighting-design.mp4',
      size: calculateVideoSize(photo),
      frameRate: FRAME_RATE,
      frameCount: FRAME_COUNT,
      signal,
      onFrame: showFrame,
    });
    return { video, poster };
  }

  async function startExport() {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'recording', progress: 0 });
    try {
      setState({ status: 'done', ...(await recordFiles(signal)) });
      haptics.trigger('success');
    } catch {
      setState({ status: signal.aborted ? 'idle' : 'failed' });
    } finally {
      timeMs.set(POSTER_TIME_MS);
    }
  }

  return { ...state, timeMs, startExport, cancelExport: () => controllerRef.current.abort() };
}
