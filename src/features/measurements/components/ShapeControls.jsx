import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Button, IconButton } from '../../../design-system';

/** Starts or finishes a `noun`, or acts on the `selected` shape. `onEdit` is optional. */
export function ShapeControls({ trace, selected, noun, onAdd, onEdit }) {
  if (trace.mode !== 'select') {
    const isDrawingOutline = trace.mode === 'draw' && trace.selectedShape.kind !== 'marker';
    return (
      <Button
        label={isDrawingOutline ? `Finish ${noun}` : 'Done'}
        icon={Check}
        size="small"
        onPress={trace.finishShape}
      />
    );
  }
  if (!selected) {
    return (
      <Button label={`New ${noun}`} icon={Plus} size="small" variant="secondary" onPress={onAdd} />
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
      {onEdit && (
        <IconButton
          icon={Pencil}
          label={`Edit ${selected.title}`}
          onPress={() => onEdit(selected)}
        />
      )}
      <IconButton icon={Check} label="Done" variant="tinted" onPress={trace.finishShape} />
    </>
  );
}
