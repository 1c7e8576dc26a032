import { useState } from 'react';
import { View } from 'react-native';
import { Button, createThemedStyles, Field, Sheet, Text } from '../../../design-system';
import { BULB_COLOURS } from '../lightOptions';
import { ColourSwatch } from './ColourSwatch';

const MAX_SEQUENCE_LENGTH = 8;

function SequenceEditor({ initialSequence, onApply }) {
  const styles = useStyles();
  const [sequence, setSequence] = useState(initialSequence);

  return (
    <View style={styles.editor}>
      <Field label="Your sequence" hint="It repeats along the line. Tap a bulb to remove it.">
        <View style={[styles.swatches, styles.sequence]}>
          {sequence.length === 0 && (
            <Text color="textSecondary" style={styles.placeholder}>
              Tap the colors below, in order
            </Text>
          )}
          {sequence.map((colour, index) => (
            <ColourSwatch
              key={index}
              sequence={[colour]}
              label={`Remove bulb ${index + 1}, ${BULB_COLOURS[colour].label}`}
              onPress={() => setSequence(sequence.filter((_, other) => other !== index))}
            />
          ))}
        </View>
      </Field>
      <Field label={`Add up to ${MAX_SEQUENCE_LENGTH} bulbs`}>
        <View style={styles.swatches}>
          {Object.entries(BULB_COLOURS).map(([colour, { label }]) => (
            <ColourSwatch
              key={colour}
              sequence={[colour]}
              label={`Add ${label}`}
              disabled={sequence.length === MAX_SEQUENCE_LENGTH}
              onPress={() => setSequence([...sequence, colour])}
            />
          ))}
        </View>
      </Field>
      <Button
        label="Use these colors"
        disabled={sequence.length === 0}
        onPress={() => onApply(sequence)}
      />
    </View>
  );
}

export function CustomSequenceSheet({ isOpen, onClose, initialSequence, onApply }) {
  return (
    <Sheet title="Custom colors" isOpen={isOpen} onClose={onClose}>
      <SequenceEditor
        initialSequence={initialSequence}
        onApply={(sequence) => {
          onClose();
          onApply(sequence);
        }}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  editor: { gap: spacing.lg },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  sequence: {
    minHeight: 56,
    padding: 6,
    borderRadius: radii.control,
    backgroundColor: colors.nightStart,
  },
  placeholder: { paddingHorizontal: spacing.sm },
}));
