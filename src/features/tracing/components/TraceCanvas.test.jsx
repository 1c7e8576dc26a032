import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { layOutCanvas, tapCanvas } from '../../../../dev/testing/traceCanvas';
import { useTrace } from '../hooks/useTrace';
import { TraceCanvas } from './TraceCanvas';

const PHOTO = { uri: 'house.jpg', width: 800, height: 600 };

async function renderCanvas({ kind = 'line', isSelectable, snapSegment } = {}) {
  function CanvasScreen() {
    return (
      <TraceCanvas
        photo={PHOTO}
        trace={useTrace([])}
        newShape={{ kind }}
        isSelectable={isSelectable}
        describeShape={({ points }) => ({ color: 'white', label: points.join(' ') })}
        snapSegment={snapSegment}
      />
    );
  }
  await renderScreen(CanvasScreen);
  await layOutCanvas(PHOTO);
}

it('finishes a line when its last point is tapped again', async () => {
  await renderCanvas();

  await tapCanvas([100, 100], [300, 100], [302, 101], [500, 400]);

  expect(screen.getByText('100,100 300,100')).toBeOnTheScreen();
});

it('closes an area when its first point is tapped', async () => {
  await renderCanvas({ kind: 'area' });

  await tapCanvas([100, 100], [300, 100], [200, 300], [101, 101], [500, 400]);

  expect(screen.getByText('100,100 300,100 200,300')).toBeOnTheScreen();
});

it('ignores a tap outside the photo', async () => {
  await renderCanvas();

  await tapCanvas([100, 100], [100, 650]);

  expect(screen.getByText('100,100')).toBeOnTheScreen();
});

it('removes a line with one tap of the eraser', async () => {
  await renderCanvas();
  await tapCanvas([100, 100], [300, 100]);
  await userEvent.press(screen.getByRole('switch', { name: 'Eraser' }));

  await tapCanvas([200, 108]);

  expect(screen.queryByText('100,100 300,100')).toBeNull();
});

it('applies the segment that snapSegment resolves to', async () => {
  await renderCanvas({ snapSegment: async (segment) => segment.map(([x, y]) => [x, y + 4]) });

  await tapCanvas([100, 100], [300, 100]);

  expect(screen.getByText('100,104 300,104')).toBeOnTheScreen();
});

it('starts a shape next to another one when shapes are not selectable', async () => {
  await renderCanvas({ isSelectable: false });

  await tapCanvas([100, 100], [300, 100], [300, 100], [150, 108], [250, 108]);

  expect(screen.getByText('150,108 250,108')).toBeOnTheScreen();
});

describe('with a selected line', () => {
  beforeEach(async () => {
    await renderCanvas();
    await tapCanvas([100, 100], [300, 100], [300, 100], [200, 100]);
  });

  it('moves a tapped point to the next tap', async () => {
    await tapCanvas([302, 103], [350, 150]);

    expect(screen.getByText('100,100 350,150')).toBeOnTheScreen();
  });

  it('moves a tapped point only once', async () => {
    await tapCanvas([302, 103], [350, 150], [600, 400]);

    expect(screen.getByText('100,100 350,150')).toBeOnTheScreen();
  });
});
