import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { HttpError } from '../../../../dev/inMemoryAccounts';
import { PORTAL_DESIGN as DESIGN } from '../../../../dev/testing/portalRecords';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { DesignVideoScreen } from './DesignVideoScreen';

const VIDEO = { uri: 'file:///cache/lights.mp4', formDataPart: new Blob(['video']) };

/** Stays at frame 120 until `signal` aborts. */
function recordUntilAborted({ signal, onFrame }) {
  onFrame(120);
  return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
}

async function openScreen({ recordVideo = async () => VIDEO, routes } = {}) {
  function Recorder({ ref, children }) {
    useImperativeHandle(ref, () => ({ recordVideo, captureStill: async () => ({ uri: 'still' }) }));
    return children;
  }
  const environment = await renderScreen(DesignVideoScreen, {
    params: { designId: DESIGN.id },
    routes: {
      'GET /designs/:id': DESIGN,
      'POST /media': { key: 'video-1' },
      'POST /designs/:id/video': DESIGN,
      ...routes,
    },
    adapters: { Recorder },
  });
  const layout = { width: 360, height: 400 };
  fireEvent(screen.getByTestId('export-stage'), 'layout', { nativeEvent: { layout } });
  return environment;
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function exportVideo(options) {
  const environment = await openScreen(options);
  screen.getAllByTestId('scene-image').forEach((image) => fireEvent(image, 'load'));
  await pressButton('Export video');
  return environment;
}

it('records nothing until the pictures have loaded', async () => {
  const recordVideo = jest.fn();
  await openScreen({ recordVideo });

  await pressButton('Export video');

  expect(recordVideo).not.toHaveBeenCalled();
});

it('offers Retry when a picture fails to load', async () => {
  await openScreen();

  await act(async () => fireEvent(screen.getAllByTestId('scene-image')[0], 'error'));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('shows the progress', async () => {
  await exportVideo({ recordVideo: recordUntilAborted });

  expect(screen.getByText(/50%/)).toBeOnTheScreen();
});

it('returns to the start after Cancel', async () => {
  await exportVideo({ recordVideo: recordUntilAborted });

  await pressButton('Cancel');

  expect(screen.getByText(/A 10-second video/)).toBeOnTheScreen();
});

it('stops recording when the screen unmounts', async () => {
  const recordVideo = jest.fn(recordUntilAborted);
  await exportVideo({ recordVideo });

  screen.unmount();

  expect(recordVideo.mock.calls[0][0].signal.aborted).toBe(true);
});

it('reports an encoder failure', async () => {
  await exportVideo({ recordVideo: jest.fn().mockRejectedValue(new Error('ENOSPC')) });

  expect(screen.getByText(/The video couldn't be made/)).toBeOnTheScreen();
});

it('attaches the video with the render that it shows', async () => {
  const { server } = await exportVideo();

  await pressButton('Attach to design');

  expect(server.getRequests(`POST /designs/${DESIGN.id}/video`)).toMatchObject([
    { body: { videoKey: 'video-1', renderId: DESIGN.renderId } },
  ]);
});

it('keeps the video after a failed upload', async () => {
  const refuseUpload = jest.fn().mockRejectedValue(new HttpError(413, 'Too large'));
  const { adapters } = await exportVideo({ routes: { 'POST /media': refuseUpload } });
  await pressButton('Attach to design');

  await pressButton('Share video');

  expect(adapters.share.shareFile).toHaveBeenCalledWith(expect.objectContaining({ file: VIDEO }));
});
