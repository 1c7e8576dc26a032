import { useState } from 'react';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { useSheetState, useTheme } from '../../../design-system';
import { ReferenceSheet } from '../../measurements/components/ReferenceSheet';
import { ScalePanel } from '../../measurements/components/ScalePanel';
import { NEW_EDGE } from '../../measurements/measurementShapes';
import { CanvasPanel } from '../../tracing/components/CanvasPanel';
import { RooflineToolButtons } from '../../tracing/components/RooflineToolButtons';
import { TraceCanvas } from '../../tracing/components/TraceCanvas';
import { createToolShape } from '../designShapes';
import { ConfirmLinesPanel } from './ConfirmLinesPanel';
import { DesignLineSheet, TreeSheet, WreathSheet } from './elementSheets';
import { LightsPanel } from './LightsPanel';

const SHEETS = {
  reference: ReferenceSheet,
  line: DesignLineSheet,
  tree: TreeSheet,
  wreath: WreathSheet,
};

/** Returns the panel to show: 'scale', 'confirmation' or 'lights'. */
function getStep({ view, pricingGap, summary }) {
  if (summary.pendingReference) return 'scale';
  if (view !== 'pricing') return 'lights';
  if (pricingGap === 'confirmation') return 'confirmation';
  return pricingGap === 'scale' && summary.references.length === 0 ? 'scale' : 'lights';
}

/** QuickMeasure's canvas and scale tools, with the design's own kinds of shape. */
export function LightsCanvas({ photo, studio }) {
  const { colors } = useTheme();
  const getMediaUrl = useMediaUrl();
  const [tool, setTool] = useState('roofline');
  const sheet = useSheetState();
  const { trace, summary, tools } = studio;
  const { references, elements, pendingReference } = summary;
  const step = getStep(studio);
  const ShapeSheet = SHEETS[sheet.subject?.role];

  function getNewShape() {
    if (step === 'scale') return pendingReference ? undefined : NEW_EDGE;
    return createToolShape(step === 'confirmation' ? 'roofline' : tool, summary);
  }

  function describeShape(shape) {
    const description = [...references, ...elements].find(({ id }) => id === shape.id);
    return {
      color: colors[description?.color ?? 'bulb'],
      label: description?.label,
      isDashed: shape.role === 'reference' || shape.isSuggested,
    };
  }

  function editShape(shape) {
    trace.selectShape(shape.id);
    if (SHEETS[shape.role]) sheet.open(shape);
  }

  function updateShape(shapeId, changes) {
    trace.updateShape(shapeId, changes);
    trace.finishShape();
  }

  return (
    <>
      <TraceCanvas
        photo={{ uri: getMediaUrl(photo.url), width: photo.width, height: photo.height }}
        trace={trace}
        newShape={getNewShape()}
        isSelectable={getNewShape() !== NEW_EDGE}
        describeShape={describeShape}
        snapSegment={tools.snapSegment}
        tools={<RooflineToolButtons tools={tools} />}
      />
      <CanvasPanel>
        {step === 'confirmation' && <ConfirmLinesPanel trace={trace} />}
        {step === 'scale' && (
          <ScalePanel
            trace={trace}
            reference={pendingReference}
            isFirst={references.length === 0}
            onSelectPreset={(size) => updateShape(pendingReference.id, size)}
            onTypeSize={() => editShape(pendingReference)}
          />
        )}
        {step === 'lights' && (
          <LightsPanel studio={studio} tool={tool} onSelectTool={setTool} onEdit={editShape} />
        )}
      </CanvasPanel>
      {ShapeSheet && (
        <ShapeSheet
          key={sheet.key}
          shape={sheet.subject}
          references={references}
          designStyle={studio.style}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onApply={(changes) => updateShape(sheet.subject.id, changes)}
          onRemove={() => trace.removeShape(sheet.subject.id)}
        />
      )}
    </>
  );
}
