import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeMap } from './NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: View,
    Polyline: (props) => <View testID="line" {...props} />,
  };
});

const pin = { id: 'house', lat: 41.88, lng: -87.63 };

function pressMapAtPin() {
  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: pin.lat, longitude: pin.lng } },
  });
}

function reportMapReady() {
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
}

beforeEach(() => mockAnimateToRegion.mockClear());

describe('NativeMap', () => {
  it('reports the pressed coordinate', () => {
    const onPressCoordinate = jest.fn();
    render(<NativeMap interactive onPressCoordinate={onPressCoordinate} />);

    pressMapAtPin();

    expect(onPressCoordinate).toHaveBeenCalledWith({ lat: 41.88, lng: -87.63 });
  });

  it('shows the number of a stop', () => {
    render(<NativeMap pins={[{ ...pin, number: 7 }]} />);

    expect(screen.getByText('7')).toBeOnTheScreen();
  });

  it('draws the line through its points', () => {
    render(<NativeMap line={[pin, { lat: 42, lng: -88 }]} />);

    expect(screen.getByTestId('line')).toHaveProp('coordinates', [
      { latitude: 41.88, longitude: -87.63 },
      { latitude: 42, longitude: -88 },
    ]);
  });

  it('moves to a pin that was set from outside the map', () => {
    render(<NativeMap interactive />);
    reportMapReady();

    screen.rerender(<NativeMap interactive pins={[pin]} />);

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ latitude: 41.88, longitude: -87.63 }),
    );
  });

  it('defers a move until the map is ready', () => {
    render(<NativeMap interactive />);
    screen.rerender(<NativeMap interactive pins={[pin]} />);

    reportMapReady();

    expect(mockAnimateToRegion.mock.calls).toEqual([
      [expect.objectContaining({ latitude: 41.88, longitude: -87.63 })],
    ]);
  });

  it('keeps its region when the user places the pin', () => {
    render(<NativeMap interactive />);
    reportMapReady();
    mockAnimateToRegion.mockClear();

    pressMapAtPin();
    screen.rerender(<NativeMap interactive pins={[pin]} />);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });
});
