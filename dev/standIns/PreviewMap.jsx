import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateMapRegion, isCenteredOn } from '../../src/adapters/mapRegion';
import { isRoutePin, ROUTE_MARKER_SIZE, RouteMarker } from '../../src/adapters/RouteMarker';
import { useTheme } from '../../src/design-system';
import { StreetPattern } from './StreetPattern';

const PIN_PATH = 'M0 0C-4-9-14-15-14-25a14 14 0 1 1 28 0C14-15 4-9 0 0Z';

/** Returns an equirectangular projection between coordinates and pixels that fits `region`. */
function createProjection(region, { width, height }) {
  const longitudeRatio = Math.cos((region.latitude * Math.PI) / 180);
  const yScale = Math.min(
    height / region.latitudeDelta,
    width / (region.longitudeDelta * longitudeRatio),
  );
  const xScale = yScale * longitudeRatio;
  return {
    toPoint: ({ lat, lng }) => ({
      x: width / 2 + (lng - region.longitude) * xScale,
      y: height / 2 - (lat - region.latitude) * yScale,
    }),
    toCoordinate: ({ x, y }) => ({
      lat: region.latitude - (y - height / 2) / yScale,
      lng: region.longitude + (x - width / 2) / xScale,
    }),
  };
}

function Pin({ x, y, label }) {
  const { colors } = useTheme();
  return (
    <g transform={`translate(${x} ${y})`}>
      {label ? <title>{label}</title> : null}
      <ellipse rx="7" ry="3" fill="#000000" opacity="0.25" />
      <path d={PIN_PATH} fill={colors.primaryFill} stroke="#FFFFFF" strokeWidth="2" />
      <circle cy="-25" r="5" fill="#FFFFFF" />
    </g>
  );
}

function RoutePin({ pin, x, y }) {
  const offset = ROUTE_MARKER_SIZE / 2;
  return (
    <View style={{ position: 'absolute', left: x - offset, top: y - offset }}>
      <RouteMarker number={pin.number} isBase={pin.isBase} />
    </View>
  );
}

function Line({ points }) {
  const { colors } = useTheme();
  return (
    <polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={colors.primary}
      strokeWidth="3"
      strokeLinejoin="round"
    />
  );
}

/** Stands in for the phone's map. The streets are invented; pins and taps use real coordinates. */
export function PreviewMap({
  pins = [],
  line = [],
  center,
  onPressCoordinate,
  interactive = false,
  style,
}) {
  const { isDark } = useTheme();
  const [size, setSize] = useState(null);
  const [lastPress, setLastPress] = useState(null);
  const fittedRegion = calculateMapRegion({ center, pins });
  // As on the phone, the map stays still when the user places a pin.
  const region =
    lastPress && isCenteredOn(fittedRegion, lastPress.coordinate) ? lastPress.region : fittedRegion;
  const projection = size && createProjection(region, size);

  function handleLayout({ nativeEvent: { layout } }) {
    setSize(layout.width > 0 && layout.height > 0 ? layout : null);
  }

  function handleClick({ currentTarget, clientX, clientY }) {
    const bounds = currentTarget.getBoundingClientRect();
    const coordinate = projection.toCoordinate({
      x: clientX - bounds.left,
      y: clientY - bounds.top,
    });
    setLastPress({ coordinate, region });
    onPressCoordinate?.(coordinate);
  }

  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      {size ? (
        <svg
          role="img"
          aria-label="Map"
          width={size.width}
          height={size.height}
          style={{
            position: 'absolute',
            cursor: interactive && onPressCoordinate ? 'crosshair' : 'inherit',
          }}
          onClick={interactive ? handleClick : undefined}
        >
          <StreetPattern isDark={isDark} originX={size.width / 2} originY={size.height / 2} />
          <Line points={line.map(projection.toPoint)} />
          {pins
            .filter((pin) => !isRoutePin(pin))
            .map((pin) => (
              <Pin key={pin.id} label={pin.label} {...projection.toPoint(pin)} />
            ))}
        </svg>
      ) : null}
      {size &&
        pins
          .filter(isRoutePin)
          .map((pin) => <RoutePin key={pin.id} pin={pin} {...projection.toPoint(pin)} />)}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
