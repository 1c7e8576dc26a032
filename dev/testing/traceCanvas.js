import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TOOLBAR_HEIGHT } from '../../src/features/tracing/components/CanvasToolbar';
import { flushUpdates } from './renderApp';

/** Sizes the tracing canvas so that one of its points is one pixel of `photo`. */
export async function layOutCanvas({ width, height }) {
  const layout = { width, height: height + TOOLBAR_HEIGHT };
  fireEvent(await screen.findByTestId('trace-canvas'), 'layout', { nativeEvent: { layout } });
  await flushUpdates();
}

export async function tapCanvas(...points) {
  for (const [x, y] of points) {
    act(() => fireGestureHandler(getByGestureTestId('canvas-tap'), [{ x, y }]));
    await flushUpdates();
  }
}
