import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { NEW_EDGE, NEW_RECTANGLE } from '../measurementShapes';

export function ShapeRow({ icon: Icon, color, title, caption, label, isSelected, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={[title, caption, label].filter(Boolean).join(', ')}
      pressScale={1}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Icon size={18} color={colors[color]} />
      <View style={styles.titles}>
        <Text numberOfLines={1}>{title}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {Boolean(label) && (
        <Text variant="bodyStrong" tabular>
          {label}
        </Text>
      )}
      <ChevronRight size={16} color={colors.textTertiary} />
    </Touchable>
  );
}

function getLineCaption(line, referenceCount) {
  if (line.feet === null) return "Can't be measured with its scale";
  if (line.isSuggested) return 'Suggested';
  if (line.overrideFeet !== null) return 'Typed length';
  return referenceCount > 1 ? `Measured by ${line.reference.title}` : undefined;
}

/** The references, then the tools that add one. */
export function ScaleRows({ trace, references, onEdit }) {
  const styles = useStyles();
  const hasScale = references.length > 0;

  return (
    <>
      <Text role="heading" aria-level={3} variant="label" color="textTertiary" style={styles.title}>
        Scale
      </Text>
      {references.map((reference) => (
        <ShapeRow
          key={reference.id}
          icon={Ruler}
          color={reference.color}
          title={reference.title}
          label={reference.label}
          isSelected={reference.id === trace.selectedShape?.id}
          onPress={() => onEdit(reference)}
        />
      ))}
      <ShapeRow
        icon={hasScale ? Layers : Ruler}
        color="primary"
        title={hasScale ? 'Add a scale for another wall' : 'Set the scale'}
        caption={
          hasScale ? 'For a wall that is nearer or farther' : 'For footage and true bulb spacing'
        }
        onPress={() => trace.startShape(NEW_EDGE)}
      />
      <ShapeRow
        icon={Scan}
        color="primary"
        title="Correct perspective"
        caption="For a photo taken at an angle"
        onPress={() => trace.startShape(NEW_RECTANGLE)}
      />
    </>
  );
}

export function ShapeList({ trace, summary: { lines, references }, onEdit }) {
  const styles = useStyles();

  return (
    <ScrollView style={styles.list}>
      {lines.map((line) => (
        <ShapeRow
          key={line.id}
          icon={Waypoints}
          color={line.color}
          title={line.title}
          caption={getLineCaption(line, references.length)}
          label={line.label}
          isSelected={line.id === trace.selectedShape?.id}
          onPress={() => onEdit(line)}
        />
      ))}
      <ScaleRows trace={trace} references={references} onEdit={onEdit} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  selectedRow: { backgroundColor: colors.primaryTint },
  titles: { flex: 1 },
}));
