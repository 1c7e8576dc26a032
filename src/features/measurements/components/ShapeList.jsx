import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import Scan from 'lucide-react-native/icons/scan';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, Text, Touchable, useTheme } from '../../../design-system';
import { NEW_EDGE, NEW_RECTANGLE } from '../measurementShapes';

function ShapeRow({ icon: Icon, color, title, caption, label, isSelected, onPress }) {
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
  if (line.overrideFeet !== null) return 'Typed length';
  return referenceCount > 1 ? `Measured by ${line.reference.title}` : undefined;
}

/** The lines, then the references, then the tools that add a reference. */
export function ShapeList({ trace, summary: { lines, references }, onEdit }) {
  const styles = useStyles();

  function renderShape(shape, icon, caption) {
    return (
      <ShapeRow
        key={shape.id}
        icon={icon}
        color={shape.color}
        title={shape.title}
        caption={caption}
        label={shape.label}
        isSelected={shape.id === trace.selectedShape?.id}
        onPress={() => onEdit(shape)}
      />
    );
  }

  return (
    <ScrollView style={styles.list}>
      {lines.map((line) => renderShape(line, Waypoints, getLineCaption(line, references.length)))}
      <Text role="heading" aria-level={3} variant="label" color="textTertiary" style={styles.title}>
        Scale
      </Text>
      {references.map((reference) => renderShape(reference, Ruler))}
      <ShapeRow
        icon={Layers}
        color="primary"
        title="Add a scale for another wall"
        caption="For a wall that is nearer or farther"
        onPress={() => trace.startShape(NEW_EDGE)}
      />
      <ShapeRow
        icon={Scan}
        color="primary"
        title="Correct perspective"
        caption="For a photo taken at an angle"
        onPress={() => trace.startShape(NEW_RECTANGLE)}
      />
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
