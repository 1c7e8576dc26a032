import { BufferTarget, CanvasSource, Mp4OutputFormat, Output, QUALITY_HIGH } from 'mediabunny';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createPainter } from './createPainter';

// The pixel ratio of a phone's screen.
const STILL_SCALE = 3;

function describeFile(content, fileName, type) {
  const file = new File([content], fileName, { type });
  return { uri: URL.createObjectURL(file), formDataPart: file };
}

async function recordVideo(root, { fileName, size, frameRate, frameCount, signal, onFrame }) {
  const { canvas, paintFrame } = await createPainter(root, size);
  const source = new CanvasSource(canvas, { codec: 'avc', bitrate: QUALITY_HIGH });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source, { frameRate });
  await output.start();
  try {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      signal.throwIfAborted();
      onFrame(frameIndex);
      await new Promise(requestAnimationFrame);
      paintFrame();
      await source.add(frameIndex / frameRate, 1 / frameRate);
    }
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
  return describeFile(output.target.buffer, fileName, 'video/mp4');
}

async function captureStill(root, { fileName }) {
  const size = { width: root.offsetWidth * STILL_SCALE, height: root.offsetHeight * STILL_SCALE };
  const { canvas, paintFrame } = await createPainter(root, size);
  paintFrame();
  return describeFile(await canvas.convertToBlob({ type: 'image/jpeg' }), fileName, 'image/jpeg');
}

/** NativeRecorder for the browser preview. It encodes a real MP4 with WebCodecs. */
export function PreviewRecorder({ ref, width, height, children }) {
  const rootRef = useRef(null);

  useImperativeHandle(ref, () => ({
    recordVideo: (options) => recordVideo(rootRef.current, options),
    captureStill: (options) => captureStill(rootRef.current, options),
  }));

  return (
    <View ref={rootRef} style={{ width, height }}>
      {children}
    </View>
  );
}
