import { render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { NativeVideoPlayer } from './NativeVideoPlayer';

jest.mock('react-native-video', () => ({ __esModule: true, default: () => null }));

const uri = 'https://app.example/media/1';

function renderPlayer(props) {
  render(<NativeVideoPlayer uri={uri} {...props} />);
  return screen.UNSAFE_getByType(Video).props;
}

it('starts paused, with controls', () => {
  expect(renderPlayer()).toMatchObject({ source: { uri }, paused: true, controls: true });
});

it('starts playing with autoPlay', () => {
  expect(renderPlayer({ autoPlay: true }).paused).toBe(false);
});

it('reports a playback error', () => {
  const onError = jest.fn();

  renderPlayer({ onError }).onError({ error: { errorString: 'ERROR_CODE_IO_BAD_HTTP_STATUS' } });

  expect(onError).toHaveBeenCalledWith();
});
