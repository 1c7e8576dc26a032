import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../design-system';
import { formatCount } from '../../../lib/numbers';
import { PanelRow } from '../../tracing/components/CanvasPanel';
import { SaveButton } from '../../tracing/components/SaveButton';
import { formatFeet } from '../lengths';
import { getNewShape } from '../measurementShapes';
import { ShapeControls } from './ShapeControls';
import { ShapeList } from './ShapeList';

function getStatusText({ mode, selectedShape }, { lines, totalFeet, hasSuggestions }) {
  if (totalFeet === null) return 'Fix the points shown in red';
  if (mode === 'erase') return 'Tap a line to remove it';
  if (mode === 'draw') return 'Tap each corner';
  if (mode === 'move') return 'Tap where it should go';
  if (selectedShape) return 'Drag or tap a point';
  if (hasSuggestions) return 'Check the dashed lines';
  if (lines.length === 0) return 'Tap along the roofline';
  return `Total of ${formatCount(lines.length, 'line')}`;
}

export function FootagePanel({ trace, summary, actions, onEdit }) {
  const { references, lines, totalFeet, hasSuggestions } = summary;
  const selected = [...references, ...lines].find(({ id }) => id === trace.selectedShape?.id);
  const hasFootage = totalFeet > 0;
  const isSaved = actions.isStored && !actions.hasUnsavedChanges;
  const totalText = totalFeet === null ? 'No total' : formatFeet(totalFeet);

  return (
    <>
      <PanelRow>
        <View aria-live="polite" style={styles.flexible}>
          <Text role="heading" aria-level={2} variant="title" tabular numberOfLines={1}>
            {totalText}
          </Text>
          <Text variant="caption" color={totalFeet === null ? 'danger' : 'textSecondary'}>
            {getStatusText(trace, summary)}
          </Text>
        </View>
        <ShapeControls
          trace={trace}
          selected={selected}
          noun="line"
          onAdd={() => trace.startShape(getNewShape(summary))}
          onEdit={onEdit}
        />
      </PanelRow>
      <ShapeList trace={trace} summary={summary} onEdit={onEdit} />
      <PanelRow>
        <SaveButton
          isSaved={isSaved}
          disabled={!hasFootage || hasSuggestions}
          loading={actions.pendingAction === 'save'}
          onPress={actions.save}
        />
        {hasSuggestions ? (
          <Button
            label="Lines look right"
            icon={Check}
            onPress={trace.confirmSuggestions}
            style={styles.flexible}
          />
        ) : (
          <Button
            label="Use in estimate"
            disabled={!hasFootage}
            loading={actions.pendingAction === 'addToEstimate'}
            onPress={actions.addToEstimate}
            style={styles.flexible}
          />
        )}
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
