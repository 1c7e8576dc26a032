import Scan from 'lucide-react-native/icons/scan';
import { ScrollView, View } from 'react-native';
import { Button, createThemedStyles, Text, Touchable } from '../../../design-system';
import { isComplete } from '../../tracing/shapes';
import { formatReferenceSize } from '../lengths';
import { NEW_RECTANGLE } from '../measurementShapes';
import { EDGE_PRESETS, RECTANGLE_PRESETS } from '../referencePresets';
import { ScaleIllustration } from './ScaleIllustration';

const INSTRUCTIONS = {
  firstEdge: {
    title: 'Set the scale',
    message: 'Tap both ends of a known edge, such as the top of the garage door.',
  },
  furtherEdge: {
    title: 'Scale for another wall',
    message: 'Tap both ends of a known edge on that wall. The lines you trace next will use it.',
  },
  rectangle: {
    title: 'Correct perspective',
    message: 'Zoom in and tap the four corners of a large rectangle, such as the garage door.',
  },
};

function Instructions({ isRectangle, isFirst }) {
  const styles = useStyles();
  const edgeInstructions = isFirst ? INSTRUCTIONS.firstEdge : INSTRUCTIONS.furtherEdge;
  const { title, message } = isRectangle ? INSTRUCTIONS.rectangle : edgeInstructions;
  return (
    <View style={styles.instructions}>
      <ScaleIllustration isRectangle={isRectangle} />
      <View style={styles.flexible}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <Text variant="caption" color="textTertiary" style={styles.tip}>
          Pinch to zoom in.
        </Text>
      </View>
    </View>
  );
}

function PresetGrid({ isRectangle, onSelect }) {
  const styles = useStyles();
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {isRectangle ? 'How big is it?' : 'How long is it?'}
      </Text>
      <View style={styles.presets}>
        {(isRectangle ? RECTANGLE_PRESETS : EDGE_PRESETS).map((size) => (
          <Touchable
            key={formatReferenceSize(size)}
            aria-label={`${size.name}, ${formatReferenceSize(size)}`}
            onPress={() => onSelect(size)}
            style={styles.preset}
          >
            <Text variant="bodyStrong" tabular>
              {formatReferenceSize(size)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {size.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

/** Guides the user through tracing `reference`, which is undefined until the first tap. */
export function ScalePanel({ trace, reference, isFirst, onSelectPreset, onTypeSize }) {
  const styles = useStyles();
  const isRectangle = reference?.kind === 'area';
  const isTraced = Boolean(reference) && isComplete(reference);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {isTraced ? (
          <PresetGrid isRectangle={isRectangle} onSelect={onSelectPreset} />
        ) : (
          <Instructions isRectangle={isRectangle} isFirst={isFirst} />
        )}
      </ScrollView>
      <View style={styles.actions}>
        {reference ? (
          <Button
            label={isFirst ? 'Start over' : 'Cancel'}
            variant="ghost"
            onPress={() => trace.removeShape(reference.id)}
            style={!isTraced && styles.flexible}
          />
        ) : (
          <Button
            label="Photo taken at an angle?"
            icon={Scan}
            variant="ghost"
            onPress={() => trace.startShape(NEW_RECTANGLE)}
            style={styles.flexible}
          />
        )}
        {isTraced && (
          <Button
            label={isRectangle ? 'Type a size' : 'Type a length'}
            variant="secondary"
            onPress={onTypeSize}
            style={styles.flexible}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  instructions: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  flexible: { flex: 1 },
  tip: { marginTop: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: sizes.crewTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceRaised,
  },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
