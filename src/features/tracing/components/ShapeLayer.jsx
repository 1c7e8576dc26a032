import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { PointRing, ShapeOutline } from './ShapeOutline';

/** `outlines` holds the props of one `ShapeOutline` per shape. */
export function ShapeLayer({ outlines, pickedPoint, size, transform, drag }) {
  return (
    <Svg width={size.width} height={size.height} style={styles.layer}>
      {outlines.map((outline) => (
        <ShapeOutline key={outline.shape.id} {...outline} transform={transform} drag={drag} />
      ))}
      {pickedPoint && <PointRing point={pickedPoint} transform={transform} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
