import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { NativeRecorder } from './NativeRecorder';

// Runs the recorder's JavaScript on a mock of its native module.
jest.mock('react-native-view-recorder', () => {
  require('react-native').NativeModules.ViewRecorder = {
    startSession: jest.fn(async () => undefined),
    captureFrame: jest.fn(async () => undefined),
    finishSession: jest.fn(async () => '/cache/lights.mp4'),
    cancelSession: jest.fn(async () => undefined),
  };
  return jest.requireActual('react-native-view-recorder');
});
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'anBlZw==' }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, writeFile: jest.fn() },
}));

const { ViewRecorder } = NativeModules;

function renderRecorder() {
  const ref = createRef();
  render(<NativeRecorder ref={ref} width={320} height={240} />);
  return ref.current;
}

function recordVideo(options) {
  return renderRecorder().recordVideo({
    fileName: 'lights.mp4',
    size: { width: 1280, height: 960 },
    frameRate: 24,
    frameCount: 3,
    onFrame: jest.fn(),
    ...options,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('recordVideo', () => {
  it('starts an H.264 session that writes to the cache directory', async () => {
    await recordVideo();

    expect(ViewRecorder.startSession).toHaveBeenCalledWith({
      sessionId: expect.any(String),
      output: '/cache/lights.mp4',
      codec: 'h264',
      width: 1280,
      height: 960,
      fps: 24,
    });
  });

  it('calls onFrame with the index of each frame', async () => {
    const onFrame = jest.fn();

    await recordVideo({ onFrame });

    expect(onFrame.mock.calls).toEqual([[0], [1], [2]]);
  });

  it('resolves to a file that can be uploaded', async () => {
    expect((await recordVideo()).formDataPart).toEqual({
      uri: 'file:///cache/lights.mp4',
      name: 'lights.mp4',
      type: 'video/mp4',
    });
  });

  it('rejects when the encoder fails', async () => {
    ViewRecorder.captureFrame.mockRejectedValueOnce(new Error('Encoder failed'));

    await expect(recordVideo()).rejects.toThrow('Encoder failed');
  });

  it('cancels the session when the signal aborts', async () => {
    const controller = new AbortController();

    const recording = recordVideo({ signal: controller.signal, onFrame: () => controller.abort() });

    await expect(recording).rejects.toThrow('aborted');
    expect(ViewRecorder.cancelSession).toHaveBeenCalledTimes(1);
  });
});

describe('captureStill', () => {
  it('writes the JPEG to the cache directory', async () => {
    await renderRecorder().captureStill({ fileName: 'lights.jpg' });

    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith('/cache/lights.jpg', 'anBlZw==', 'base64');
  });
});
