import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { RecordingView, useViewRecorder } from 'react-native-view-recorder';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

// Android's share sheet can read only the internal cache directory.
function getCachePath(fileName) {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

function describeFile(fileName, type) {
  const uri = `file://${getCachePath(fileName)}`;
  return { uri, formDataPart: { uri, name: fileName, type } };
}

/**
 * Turns its children into files. `ref` has `recordVideo` and `captureStill`, which resolve to
 * `{ uri, formDataPart }`. Android copies each video frame from the window, so the view must be on
 * screen and uncovered while it records.
 */
export function NativeRecorder({ ref, width, height, children }) {
  const recorder = useViewRecorder();
  const contentRef = useRef(null);

  async function recordVideo({ fileName, size, frameRate, frameCount, signal, onFrame }) {
    await recorder.record({
      output: getCachePath(fileName),
      // The default, HEVC, does not play in every browser.
      codec: 'h264',
      ...size,
      fps: frameRate,
      totalFrames: frameCount,
      signal,
      onFrame: ({ frameIndex }) => onFrame(frameIndex),
    });
    return describeFile(fileName, 'video/mp4');
  }

  async function captureStill({ fileName }) {
    // With `result: 'tmpfile'`, Android may choose the external cache directory.
    const options = { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' };
    const content = await captureRef(contentRef, options);
    await BlobUtil.fs.writeFile(getCachePath(fileName), content, 'base64');
    return describeFile(fileName, 'image/jpeg');
  }

  useImperativeHandle(ref, () => ({ recordVideo, captureStill }));

  return (
    <RecordingView sessionId={recorder.sessionId} style={{ width, height }}>
      <View ref={contentRef} collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </RecordingView>
  );
}
