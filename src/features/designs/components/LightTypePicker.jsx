import { View } from 'react-native';
import { createThemedStyles, Text, Touchable, useHaptics } from '../../../design-system';
import { getColourSequence, LIGHT_TYPES } from '../lightOptions';
import { LightTypePicture } from './LightTypePicture';

/** The light types as small pictures, drawn in the colours of `palette`. */
export function LightTypePicker({ value, palette, onChange }) {
  const styles = useStyles();
  const haptics = useHaptics();

  function selectType(lightType) {
    haptics.trigger('selection');
    onChange(lightType);
  }

  return (
    <View role="radiogroup" aria-label="Light type" style={styles.group}>
      {Object.entries(LIGHT_TYPES).map(([lightType, { label }]) => {
        const isSelected = lightType === value;
        return (
          <Touchable
            key={lightType}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => selectType(lightType)}
            style={styles.option}
          >
            <View style={[styles.picture, isSelected && styles.selectedPicture]}>
              <LightTypePicture lightType={lightType} sequence={getColourSequence(palette)} />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  group: { flexDirection: 'row', gap: 6 },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  picture: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedPicture: { borderColor: colors.primary },
  // Wider than its picture, so that "Permanent" fits on a narrow phone.
  label: { width: 76, maxWidth: 76 },
}));
