import Eraser from 'lucide-react-native/icons/eraser';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, IconButton, Text, useTheme } from '../../../design-system';
import { createPathData, extendStroke, SIGNATURE_PAD_HEIGHT, startStroke } from '../strokes';

/**
 * A drawing area. `onUpdate` receives a function from the current strokes to the next ones, because
 * several gesture events can arrive between two renders.
 */
export function SignaturePad({ strokes, hasError, onUpdate }) {
  const styles = useStyles();
  const { colors } = useTheme();

  // With no minimum distance, the pan activates before the enclosing ScrollView can scroll.
  const pan = Gesture.Pan()
    .withTestId('signature-pan')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => onUpdate((current) => startStroke(current, [x, y])))
    .onUpdate(({ x, y }) => onUpdate((current) => extendStroke(current, [x, y])));

  return (
    <View style={[styles.pad, hasError && styles.invalidPad]}>
      <View aria-hidden style={styles.baseline}>
        <Text variant="caption" color="textTertiary" align="center">
          Sign above the line
        </Text>
      </View>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label="Signature pad. Choose Type to sign without drawing."
          collapsable={false}
          style={styles.surface}
        >
          <Svg width="100%" height="100%" style={styles.drawing}>
            <Path
              d={createPathData(strokes)}
              fill="none"
              stroke={colors.text}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      {strokes.length > 0 && (
        <IconButton
          icon={Eraser}
          label="Clear signature"
          variant="plain"
          onPress={() => onUpdate(() => [])}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pad: {
    height: SIGNATURE_PAD_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  invalidPad: { borderColor: colors.danger },
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.controlBorder,
  },
  surface: { flex: 1 },
  drawing: { pointerEvents: 'none' },
  clear: { position: 'absolute', top: 0, right: 0 },
}));
