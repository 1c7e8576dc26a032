import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button, createThemedStyles, IconButton, Text } from '../../../design-system';
import { formatFeet, formatLineCount } from '../lengths';
import { getNewShape } from '../measurementShapes';
import { ShapeList } from './ShapeList';

function getStatusText({ mode, selectedShape }, { lines, totalFeet }) {
  if (totalFeet === null) return 'Fix the points shown in red';
  if (mode === 'erase') return 'Tap a line to remove it';
  if (mode === 'draw') return 'Tap each corner';
  if (selectedShape) return 'Drag a point to adjust it';
  if (lines.length === 0) return 'Tap along the roofline';
  return `Total of ${formatLineCount(lines.length)}`;
}

function ShapeControls({ trace, summary, onEdit }) {
  if (trace.mode !== 'select') {
    return (
      <Button
        label={trace.mode === 'draw' ? 'Finish line' : 'Done'}
        icon={Check}
        size="small"
        onPress={trace.finishShape}
      />
    );
  }

  const selected = [...summary.references, ...summary.lines].find(
    ({ id }) => id === trace.selectedShape?.id,
  );
  if (!selected) {
    return (
      <Button
        label="New line"
        icon={Plus}
        size="small"
        variant="secondary"
        onPress={() => trace.startShape(getNewShape(summary))}
      />
    );
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={`Remove ${selected.title}`}
        color="danger"
        onPress={() => trace.removeShape(selected.id)}
      />
      <IconButton icon={Pencil} label={`Edit ${selected.title}`} onPress={() => onEdit(selected)} />
      <IconButton icon={Check} label="Done" variant="tinted" onPress={trace.finishShape} />
    </>
  );
}

export function FootagePanel({ trace, summary, actions, onEdit }) {
  const styles = useStyles();
  const { totalFeet } = summary;
  const hasFootage = totalFeet > 0;
  const isSaved = actions.isStored && !actions.hasUnsavedChanges;
  const totalText = totalFeet === null ? 'No total' : formatFeet(totalFeet);

  return (
    <>
      <View style={styles.row}>
        <View aria-live="polite" style={styles.flexible}>
          <Text role="heading" aria-level={2} variant="title" tabular numberOfLines={1}>
            {totalText}
          </Text>
          <Text variant="caption" color={totalFeet === null ? 'danger' : 'textSecondary'}>
            {getStatusText(trace, summary)}
          </Text>
        </View>
        <ShapeControls trace={trace} summary={summary} onEdit={onEdit} />
      </View>
      <ShapeList trace={trace} summary={summary} onEdit={onEdit} />
      <View style={styles.row}>
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          variant="secondary"
          disabled={!hasFootage || isSaved}
          loading={actions.pendingAction === 'save'}
          onPress={actions.save}
          style={styles.saveButton}
        />
        <Button
          label="Use in estimate"
          disabled={!hasFootage}
          loading={actions.pendingAction === 'addToEstimate'}
          onPress={actions.addToEstimate}
          style={styles.flexible}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  flexible: { flex: 1 },
  saveButton: { minWidth: 96 },
}));
