import Eraser from 'lucide-react-native/icons/eraser';
import { ScrollView } from 'react-native';
import { Button, createThemedStyles, Text } from '../../../design-system';
import { PanelRow } from '../../tracing/components/CanvasPanel';

const INSTRUCTIONS = {
  select:
    'The dashed lines set the price. Erase wrong ones, drag a point, or tap the roof to add a line.',
  erase: 'Tap each line that should not be lit.',
  move: 'Tap where the point should go.',
};

/** Asks the user to check the suggested rooflines before they are priced. */
export function ConfirmLinesPanel({ trace }) {
  const styles = useStyles();
  const isSelecting = trace.mode === 'select';

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="heading">
          Check the rooflines
        </Text>
        <Text color="textSecondary" aria-live="polite">
          {INSTRUCTIONS[trace.mode] ?? INSTRUCTIONS.select}
        </Text>
      </ScrollView>
      <PanelRow>
        <Button
          label={isSelecting ? 'Erase' : 'Done'}
          icon={isSelecting ? Eraser : undefined}
          variant="secondary"
          onPress={isSelecting ? trace.toggleEraser : trace.finishShape}
        />
        <Button
          label="Lines look right"
          onPress={trace.confirmSuggestions}
          style={styles.mainButton}
        />
      </PanelRow>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
  mainButton: { flex: 1 },
}));
