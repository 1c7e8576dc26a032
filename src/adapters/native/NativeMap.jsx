import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useTheme } from '../../design-system';
import { calculateMapRegion, isCenteredOn } from '../mapRegion';
import { isRoutePin, RouteMarker } from '../RouteMarker';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/**
 * Apple Maps on iOS and Google Maps on Android. Without `center`, it fits all `pins`. A pin is
 * `{ id, lat, lng, label?, number?, isBase? }`, and `line` is a list of `{ lat, lng }`.
 */
export function NativeMap({
  pins = [],
  line = [],
  center,
  onPressCoordinate,
  interactive = false,
  style,
}) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);
  const pressedCoordinateRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const region = calculateMapRegion({ center, pins });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    // Android drops a camera move that arrives before the map is ready.
    if (!isMapReady) return;
    // Keep the user's pan and zoom when the region moved only because they placed a pin.
    const pressed = pressedCoordinateRef.current;
    if (!pressed || !isCenteredOn({ latitude, longitude }, pressed)) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [isMapReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress({ nativeEvent: { coordinate } }) {
    pressedCoordinateRef.current = { lat: coordinate.latitude, lng: coordinate.longitude };
    onPressCoordinate?.(pressedCoordinateRef.current);
  }

  return (
    <View style={[styles.container, style]} pointerEvents={interactive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel="Map"
        initialRegion={region}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handlePress}
        onPoiClick={handlePress}
      >
        {line.length > 1 && (
          <Polyline coordinates={line.map(toLatLng)} strokeColor={colors.primary} strokeWidth={3} />
        )}
        {pins.map((pin) =>
          isRoutePin(pin) ? (
            // Android draws a marker's children into a bitmap, which a new key redraws.
            <Marker
              key={`${pin.id} ${pin.number} ${isDark}`}
              coordinate={toLatLng(pin)}
              title={pin.label}
              anchor={CENTER_ANCHOR}
            >
              <RouteMarker number={pin.number} isBase={pin.isBase} />
            </Marker>
          ) : (
            <Marker
              key={pin.id}
              coordinate={toLatLng(pin)}
              title={pin.label}
              pinColor={colors.primaryFill}
            />
          ),
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
