import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { IconButton, ScreenHeader, useTheme } from '../../../design-system';
import { formatStreet } from '../../../lib/addresses';
import { CanvasPanel } from '../../tracing/components/CanvasPanel';
import { RooflineToolButtons } from '../../tracing/components/RooflineToolButtons';
import { TraceCanvas } from '../../tracing/components/TraceCanvas';
import { useRooflineTools } from '../../tracing/hooks/useRooflineTools';
import { useTrace } from '../../tracing/hooks/useTrace';
import { useMeasurementActions } from '../hooks/useMeasurementActions';
import {
  convertToShapes,
  getNewShape,
  NEW_EDGE,
  NEW_LINE,
  summarizeShapes,
} from '../measurementShapes';
import { FootagePanel } from './FootagePanel';
import { LineSheet } from './LineSheet';
import { ReferenceSheet } from './ReferenceSheet';
import { ScalePanel } from './ScalePanel';

export function MeasurementEditor({ property, photo, initialMeasurement }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const getMediaUrl = useMediaUrl();
  const trace = useTrace(initialMeasurement ? convertToShapes(initialMeasurement) : []);
  const summary = summarizeShapes(trace.shapes);
  // Snapping starts off, since it moves about one line in five away from its true edge.
  const tools = useRooflineTools({
    photoKey: photo.key,
    trace,
    lineShape: NEW_LINE,
    isSnappingInitially: false,
  });
  const actions = useMeasurementActions({ property, photo, initialMeasurement, summary });
  // `shape` outlives `isOpen` so that the sheet can animate out. `key` resets its form.
  const [sheet, setSheet] = useState({ shape: null, isOpen: false, key: 0 });

  const { references, lines, pendingReference } = summary;
  const ShapeSheet = sheet.shape?.role === 'line' ? LineSheet : ReferenceSheet;

  function describeShape(shape) {
    const description = [...references, ...lines].find(({ id }) => id === shape.id);
    return {
      color: colors[description?.color ?? 'bulb'],
      label: description?.label,
      isDashed: shape.role === 'reference' || shape.isSuggested,
    };
  }

  function editShape(shape) {
    trace.selectShape(shape.id);
    setSheet({ shape, isOpen: true, key: sheet.key + 1 });
  }

  function closeSheet() {
    setSheet({ ...sheet, isOpen: false });
  }

  function updateShape(shapeId, changes) {
    trace.updateShape(shapeId, changes);
    trace.finishShape();
  }

  return (
    <>
      <ScreenHeader
        title="QuickMeasure"
        subtitle={formatStreet(property.address)}
        onBack={navigation.goBack}
        actions={
          actions.isStored && (
            <IconButton
              icon={Trash2}
              label="Delete measurement"
              onPress={actions.confirmAndDelete}
            />
          )
        }
      />
      <TraceCanvas
        photo={{ uri: getMediaUrl(photo.url), width: photo.width, height: photo.height }}
        trace={trace}
        newShape={getNewShape(summary)}
        isSelectable={getNewShape(summary) !== NEW_EDGE}
        describeShape={describeShape}
        snapSegment={tools.snapSegment}
        tools={<RooflineToolButtons tools={tools} />}
      />
      <CanvasPanel>
        {pendingReference || references.length === 0 ? (
          <ScalePanel
            trace={trace}
            reference={pendingReference}
            isFirst={references.length === 0}
            onSelectPreset={(size) => updateShape(pendingReference.id, size)}
            onTypeSize={() => editShape(pendingReference)}
          />
        ) : (
          <FootagePanel trace={trace} summary={summary} actions={actions} onEdit={editShape} />
        )}
      </CanvasPanel>
      {sheet.shape && (
        <ShapeSheet
          key={sheet.key}
          shape={sheet.shape}
          references={references}
          isOpen={sheet.isOpen}
          onClose={closeSheet}
          onApply={(changes) => updateShape(sheet.shape.id, changes)}
          onRemove={() => trace.removeShape(sheet.shape.id)}
        />
      )}
    </>
  );
}
