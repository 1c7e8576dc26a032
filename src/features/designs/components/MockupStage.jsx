import Columns2 from 'lucide-react-native/icons/columns-2';
import ImageIcon from 'lucide-react-native/icons/image';
import PenLine from 'lucide-react-native/icons/pen-line';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { createThemedStyles, Notice, Text, Touchable, useTheme } from '../../../design-system';
import { formatFeet } from '../../measurements/lengths';
import {
  Toolbar,
  TOOLBAR_HEIGHT,
  ToolButton,
  ToolGroup,
} from '../../tracing/components/CanvasToolbar';
import { fitSize } from '../stageLayout';
import { MockupPicture } from './MockupPicture';

const BACKDROP_BLUR_RADIUS = 30;
const PROGRESS_LABELS = { suggesting: 'Finding the rooflines', rendering: 'Hanging the lights' };
const COMPARISONS = [
  { value: 'divider', label: 'Compare with a divider', icon: SquareSplitHorizontal },
  { value: 'pair', label: 'Compare side by side', icon: Columns2 },
  { value: 'none', label: 'Mockup only', icon: ImageIcon },
];

function StageStatus({ progress, failure }) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (progress) {
    const label = PROGRESS_LABELS[progress];
    return (
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-live="polite"
        style={styles.progress}
      >
        <ActivityIndicator aria-hidden size="small" color={colors.bulb} />
        <Text variant="label">{label}</Text>
      </View>
    );
  }
  if (!failure) return null;
  return (
    <View style={styles.failure}>
      <Notice
        tone="danger"
        title="Couldn't make the mockup"
        message={failure.error.message}
        action={{ label: 'Retry', onPress: failure.retry }}
      />
    </View>
  );
}

/** The picture, on a blurred copy of itself that fills the rest of the screen. */
export function MockupStage({ photo, studio }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const getMediaUrl = useMediaUrl();
  const [size, setSize] = useState(null);
  const [comparison, setComparison] = useState('divider');
  const { render, summary, pricingGap } = studio;
  const hasFootage = !pricingGap && summary.totalFeet > 0;

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  // On a small phone the toolbar covers the lawn, which keeps a single picture edge to edge.
  const isPair = Boolean(render) && comparison === 'pair';
  const freeHeight = size && (isPair ? 0 : fitSize(photo, size).height);
  const area = size && {
    width: size.width,
    height: Math.max(freeHeight, size.height - TOOLBAR_HEIGHT),
  };

  return (
    <View onLayout={handleLayout} testID="mockup-stage" style={styles.stage}>
      <Image
        aria-hidden
        source={{ uri: getMediaUrl((render?.mockup ?? photo).thumbnailUrl) }}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {area && (
        <View style={[styles.centered, area]}>
          <MockupPicture
            photo={photo}
            render={render}
            previousRender={studio.previousRender}
            comparison={comparison}
            isGenerating={Boolean(studio.progress)}
            area={area}
          />
        </View>
      )}
      <View style={styles.status}>
        <StageStatus progress={studio.progress} failure={studio.failure} />
      </View>
      <Toolbar>
        {render ? (
          <ToolGroup role="radiogroup" aria-label="Before and after">
            {COMPARISONS.map(({ value, ...button }) => (
              <ToolButton
                key={value}
                {...button}
                role="radio"
                isActive={value === comparison}
                onPress={() => setComparison(value)}
              />
            ))}
          </ToolGroup>
        ) : (
          <View />
        )}
        <ToolGroup>
          <Touchable onPress={studio.showCanvas} style={styles.editButton}>
            <PenLine size={16} color={colors.text} />
            <Text variant="label">
              {summary.elements.length > 0 ? 'Edit lights' : 'Trace by hand'}
            </Text>
            {hasFootage && (
              <Text variant="label" color="bulb" tabular>
                {formatFeet(Math.round(summary.totalFeet))}
              </Text>
            )}
          </Touchable>
        </ToolGroup>
      </Toolbar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  stage: { flex: 1, overflow: 'hidden' },
  backdrop: { opacity: 0.35 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  status: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  // The notice's own tint is translucent.
  failure: {
    alignSelf: 'stretch',
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  editButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
  },
}));
