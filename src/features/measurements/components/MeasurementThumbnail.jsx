import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { Photo, useTheme } from '../../../design-system';

const WIDTH = 88;
const HEIGHT = 66;
const STROKE_WIDTH = 1.5;

export function MeasurementThumbnail({ measurement: { photo, lines } }) {
  const { colors, radii } = useTheme();
  const getMediaUrl = useMediaUrl();
  const photoPixelsPerPoint = Math.min(photo.width / WIDTH, photo.height / HEIGHT);

  return (
    <View aria-hidden style={styles.frame}>
      <Photo uri={getMediaUrl(photo.thumbnailUrl)} radius={radii.small} style={styles.frame} />
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`0 0 ${photo.width} ${photo.height}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        {lines.map((line, index) => (
          <Polyline
            key={index}
            points={line.points.join(' ')}
            fill="none"
            stroke={colors.bulb}
            strokeWidth={STROKE_WIDTH * photoPixelsPerPoint}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: WIDTH, height: HEIGHT } });
