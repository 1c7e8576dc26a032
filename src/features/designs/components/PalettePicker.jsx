import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ChipGroup, createThemedStyles, IconButton, Text } from '../../../design-system';
import { changeColour, COLOURS, getColourSequence, PATTERNS } from '../lightOptions';
import { ColourSwatch } from './ColourSwatch';
import { CustomSequenceSheet } from './CustomSequenceSheet';

const MOST_SOLD_COLOURS = ['warm_white', 'cool_white', 'multicolour', 'candy_cane', 'red_green'];
const SWATCH_COLOURS = [...new Set([...MOST_SOLD_COLOURS, ...Object.keys(COLOURS)])].filter(
  (colour) => colour !== 'custom',
);
const PATTERN_OPTIONS = Object.entries(PATTERNS).map(([value, label]) => ({ value, label }));

/** Edits `palette`: `{ colour, customColours, pattern }`. Patterns need several colours. */
export function PalettePicker({ palette, onChange }) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { colour, customColours, pattern } = palette;
  const sequence = getColourSequence(palette);

  /** A pattern that was chosen for one colour pairs it with white, so that it has an effect. */
  function selectPattern(nextPattern) {
    if (nextPattern === 'solid' || sequence.length > 1) {
      onChange({ colour, customColours, pattern: nextPattern });
      return;
    }
    const partner = sequence[0].endsWith('white') ? 'red' : 'warm_white';
    onChange({ colour: 'custom', customColours: [sequence[0], partner], pattern: nextPattern });
  }

  return (
    <View>
      <Text variant="label" color="textSecondary">
        Color <Text variant="label">· {COLOURS[colour].label}</Text>
      </Text>
      <View role="radiogroup" aria-label="Color" style={styles.swatchRow}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {SWATCH_COLOURS.map((option) => (
            <ColourSwatch
              key={option}
              sequence={getColourSequence({ colour: option })}
              label={COLOURS[option].label}
              isSelected={option === colour}
              onPress={() => onChange(changeColour(palette, option))}
            />
          ))}
        </ScrollView>
        <View style={styles.custom}>
          {colour === 'custom' ? (
            <ColourSwatch
              sequence={sequence}
              label="Custom colors"
              isSelected
              onPress={() => setIsSheetOpen(true)}
            />
          ) : (
            <IconButton icon={Plus} label="Custom colors" onPress={() => setIsSheetOpen(true)} />
          )}
        </View>
      </View>
      <ChipGroup
        scrollable
        label="Pattern"
        options={PATTERN_OPTIONS}
        value={pattern}
        onChange={selectPattern}
      />
      <CustomSequenceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        initialSequence={customColours}
        onApply={(nextColours) => onChange(changeColour(palette, 'custom', nextColours))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  swatchRow: { flexDirection: 'row', marginLeft: -spacing.xs, paddingVertical: spacing.xs },
  custom: { paddingLeft: spacing.sm, borderLeftWidth: 1, borderColor: colors.divider },
}));
