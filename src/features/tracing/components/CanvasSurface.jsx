import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { ErrorView, useTheme } from '../../../design-system';
import { useCanvasGestures } from '../hooks/useCanvasGestures';
import { useTapHandler } from '../hooks/useTapHandler';
import { useViewport } from '../hooks/useViewport';
import { CanvasToolbar, TOOLBAR_HEIGHT } from './CanvasToolbar';
import { Magnifier } from './Magnifier';
import { PhotoLayer } from './PhotoLayer';
import { ShapeLabel } from './ShapeLabel';
import { ShapeLayer } from './ShapeLayer';

const PHOTO_ERROR = { message: 'Check your connection and try again.' };

/** The content of `TraceCanvas`, mounted once its `size` is known. */
export function CanvasSurface({
  size,
  photo,
  trace,
  newShape,
  isSelectable = true,
  describeShape,
  snapSegment,
  tools,
}) {
  const { colors } = useTheme();
  const [photoStatus, setPhotoStatus] = useState('loading');
  const photoSize = { width: photo.width, height: photo.height };
  const selectedId = trace.selectedShape?.id;

  const viewport = useViewport(photoSize, { ...size, height: size.height - TOOLBAR_HEIGHT });
  const handleTap = useTapHandler({ trace, photoSize, newShape, isSelectable, snapSegment });
  const { gesture, drag } = useCanvasGestures({
    photoSize,
    viewport,
    shapes: trace.shapes,
    selectedId,
    onTap: handleTap,
    onMovePoint: trace.movePoint,
  });

  if (photoStatus === 'failed') {
    return (
      <ErrorView
        compact
        title="Couldn't load the photo"
        error={PHOTO_ERROR}
        onRetry={() => setPhotoStatus('loading')}
      />
    );
  }

  const layerProps = { size, transform: viewport.transform, drag };
  const outlines = trace.shapes
    .filter((shape) => shape.points.length > 0)
    .map((shape) => ({ shape, isSelected: shape.id === selectedId, ...describeShape(shape) }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="House photo"
          aria-busy={photoStatus === 'loading'}
          collapsable={false}
          style={styles.surface}
        >
          {photoStatus === 'loading' && <ActivityIndicator aria-hidden color={colors.primary} />}
          <PhotoLayer
            photo={photo}
            transform={viewport.transform}
            onLoad={() => setPhotoStatus('ready')}
            onError={() => setPhotoStatus('failed')}
          />
          <ShapeLayer
            outlines={outlines}
            pickedPoint={trace.selectedShape?.points[trace.pickedPointIndex]}
            {...layerProps}
          />
          {outlines
            .filter(({ label }) => label)
            .map((outline) => (
              <ShapeLabel key={outline.shape.id} {...outline} {...layerProps} />
            ))}
        </View>
      </GestureDetector>
      <CanvasToolbar trace={trace} onZoom={viewport.animateZoom}>
        {tools}
      </CanvasToolbar>
      <Magnifier photo={photo} {...layerProps} />
    </>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, justifyContent: 'center' } });
