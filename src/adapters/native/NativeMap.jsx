import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useTheme } from '../../design-system';
import { calculateMapRegion, isCenteredOn } from '../mapRegion';

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap({ pins = [], center, onPressCoordinate, interactive = false, style }) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef(null);
  const pressedCoordinateRef = useRef(null);
  const region = calculateMapRegion({ center, pins });
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    // Keep the user's pan and zoom when the region moved only because they placed a pin.
    const pressed = pressedCoordinateRef.current;
    if (!pressed || !isCenteredOn({ latitude, longitude }, pressed)) {
      mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
    }
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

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
        onPress={handlePress}
        onPoiClick={handlePress}
      >
        {pins.map(({ id, lat, lng, label }) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            title={label}
            pinColor={colors.primaryFill}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
