import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { calculateMapRegion } from '../mapRegion';

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap({ pins = [], center, onPressCoordinate, interactive = false, style }) {
  const mapRef = useRef(null);
  const pressedCoordinateRef = useRef(null);
  const region = calculateMapRegion({ center, pins });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    // Keep the user's pan and zoom when the region moved only because they placed a pin.
    const pressed = pressedCoordinateRef.current;
    const followsPress =
      pressed &&
      Math.abs(pressed.latitude - latitude) < 1e-4 &&
      Math.abs(pressed.longitude - longitude) < 1e-4;
    if (!followsPress) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress({ nativeEvent: { coordinate } }) {
    pressedCoordinateRef.current = coordinate;
    onPressCoordinate?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[styles.container, style]} pointerEvents={interactive ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel="Map"
        initialRegion={region}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={handlePress}
        onPoiClick={handlePress}
      >
        {pins.map(({ id, lat, lng, label }) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            title={label}
            pinColor="#6D29D9"
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
