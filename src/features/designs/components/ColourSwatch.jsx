import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { createThemedStyles, Touchable, useHaptics } from '../../../design-system';
import { BULB_COLOURS } from '../lightOptions';

const RADIUS = 16;

function buildSlicePath(index, count) {
  const [start, end] = [index, index + 1].map((step) => {
    const angle = (2 * Math.PI * step) / count + Math.PI / 5;
    return `${RADIUS * (1 + Math.sin(angle))},${RADIUS * (1 - Math.cos(angle))}`;
  });
  return `M${RADIUS},${RADIUS}L${start}A${RADIUS},${RADIUS} 0 0 1 ${end}Z`;
}

/** A disc in the bulb colours of `sequence`. It is a radio when `isSelected` is a boolean. */
export function ColourSwatch({ sequence, label, isSelected, onPress, ...props }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const [firstColour, ...otherColours] = sequence;

  function handlePress() {
    haptics.trigger('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      pressScale={0.9}
      onPress={handlePress}
      {...props}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
          <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={BULB_COLOURS[firstColour].hex} />
          {otherColours.map((colour, index) => (
            <Path
              key={index}
              d={buildSlicePath(index + 1, sequence.length)}
              fill={BULB_COLOURS[colour].hex}
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.text },
}));
