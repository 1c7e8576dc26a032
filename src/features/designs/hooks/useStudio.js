import { useState } from 'react';
import { showToast } from '../../../design-system';
import { convertToShapes, NEW_LINE } from '../../measurements/measurementShapes';
import { NO_ROOFLINE_MESSAGE, useRooflineTools } from '../../tracing/hooks/useRooflineTools';
import { useTrace } from '../../tracing/hooks/useTrace';
import {
  buildScene,
  convertDesignToShapes,
  findPricingGap,
  summarizeDesign,
} from '../designShapes';
import { DEFAULT_STYLE } from '../lightOptions';
import { useDesignActions } from './useDesignActions';
import { useMockup } from './useMockup';

function getInitialShapes(design, measurement) {
  if (design) return convertDesignToShapes(design);
  return measurement ? convertToShapes(measurement) : [];
}

/**
 * The state of one design. `view` is 'preview' (the mockup), 'edit' (the canvas) or 'pricing' (the
 * canvas, asking for whatever a price still needs). A new design starts from the photo's saved
 * `measurement`, if it has one.
 */
export function useStudio({ property, photo, design, measurement }) {
  const [style, setStyle] = useState(design?.scene ?? DEFAULT_STYLE);
  const [view, setView] = useState('preview');
  const [isGenerated, setIsGenerated] = useState(Boolean(design));
  const [suggestionError, setSuggestionError] = useState(null);

  const trace = useTrace(getInitialShapes(design, measurement));
  const summary = summarizeDesign(trace.shapes);
  const scene = buildScene(style, summary);
  const hasElements = summary.elements.length > 0;
  const hasMockup = isGenerated && hasElements;

  const tools = useRooflineTools({
    photoKey: photo.key,
    trace,
    lineShape: NEW_LINE,
    isSnappingInitially: true,
  });
  const isEnabled = hasMockup && view === 'preview';
  const mockup = useMockup({ photoKey: photo.key, scene, design, isEnabled });
  const actions = useDesignActions({ property, initialDesign: design, scene, summary, mockup });
  const pricingGap = findPricingGap(summary);

  async function generate() {
    setSuggestionError(null);
    try {
      if (hasElements || (await tools.addSuggestions()) > 0) {
        setIsGenerated(true);
      } else {
        showToast({ tone: 'info', message: NO_ROOFLINE_MESSAGE });
        setView('edit');
      }
    } catch (error) {
      setSuggestionError(error);
    }
  }

  function showPreview() {
    trace.finishShape();
    if (hasElements) setIsGenerated(true);
    setView('preview');
  }

  function requestEstimate() {
    if (!pricingGap) return actions.addToEstimate();
    trace.finishShape();
    setView('pricing');
    return undefined;
  }

  const renderProgress = mockup.isRendering ? 'rendering' : null;
  const suggestionFailure = suggestionError && { error: suggestionError, retry: generate };

  return {
    style,
    view,
    trace,
    summary,
    tools,
    actions,
    pricingGap,
    hasMockup,
    render: hasMockup ? mockup.render : undefined,
    previousRender: mockup.previousRender,
    progress: tools.isSuggesting ? 'suggesting' : renderProgress,
    failure: mockup.error
      ? { error: mockup.error, retry: mockup.retry }
      : !hasElements && suggestionFailure,
    changeStyle: (changes) => setStyle((current) => ({ ...current, ...changes })),
    showCanvas: () => setView('edit'),
    showPreview,
    generate,
    requestEstimate,
  };
}
