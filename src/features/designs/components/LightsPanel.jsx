import CircleDot from 'lucide-react-native/icons/circle-dot';
import Fence from 'lucide-react-native/icons/fence';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import House from 'lucide-react-native/icons/house';
import TreePine from 'lucide-react-native/icons/tree-pine';
import { ScrollView, View } from 'react-native';
import { Button, ChipGroup, createThemedStyles, Text } from '../../../design-system';
import { ShapeControls } from '../../measurements/components/ShapeControls';
import { ScaleRows, ShapeRow } from '../../measurements/components/ShapeList';
import { formatFeet } from '../../measurements/lengths';
import { PanelRow } from '../../tracing/components/CanvasPanel';
import { formatDesignTitle } from '../describeDesign';
import { createToolShape } from '../designShapes';

const TOOLS = {
  roofline: { label: 'Roofline', icon: House, hint: 'Tap along the roofline' },
  tree: { label: 'Tree', icon: TreePine, hint: 'Tap around a tree or bush' },
  stakes: { label: 'Stakes', icon: Fence, hint: 'Tap along a path or bed' },
  wreath: { label: 'Wreath', icon: CircleDot, hint: 'Tap where it hangs' },
  window: { label: 'Window', icon: Grid2x2, hint: 'Tap a window to light it' },
};
const TOOL_OPTIONS = Object.entries(TOOLS).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

function getElementTool({ role, mount }) {
  if (role !== 'line') return role;
  return mount === 'ground' ? 'stakes' : 'roofline';
}

function getElementCaption(element, style) {
  if (element.role === 'window') return 'Lit from inside, not priced';
  if (element.role === 'wreath') return `${element.diameterInches} in`;
  const title = formatDesignTitle({
    colour: (element.palette ?? style).colour,
    lightType: element.lightType ?? style.lightType,
  });
  return element.isSuggested ? `${title} · Suggested` : title;
}

function getHint({ trace, summary }, tool) {
  if (summary.references.length > 0 && summary.totalFeet === null)
    return 'Fix the points shown in red';
  if (trace.mode === 'erase') return 'Tap anything to remove it';
  if (trace.mode === 'move') return 'Tap where it should go';
  return trace.mode === 'select' && trace.selectedShape ? 'Drag or tap a point' : TOOLS[tool].hint;
}

/** The tools that add lights, and the list of everything that is lit. */
export function LightsPanel({ studio, tool, onSelectTool, onEdit }) {
  const styles = useStyles();
  const { trace, summary, actions } = studio;
  const { elements, references, totalFeet } = summary;
  const selected = [...references, ...elements].find(({ id }) => id === trace.selectedShape?.id);

  // Starting the shape at once keeps the next tap from selecting a line that lies near it.
  function selectTool(nextTool) {
    trace.startShape(createToolShape(nextTool, summary));
    onSelectTool(nextTool);
  }

  return (
    <>
      <View style={styles.tools}>
        <ChipGroup
          scrollable
          label="Add"
          options={TOOL_OPTIONS}
          value={tool}
          onChange={selectTool}
        />
      </View>
      <PanelRow style={styles.statusRow}>
        <View aria-live="polite" style={styles.flexible}>
          {totalFeet > 0 && (
            <Text role="heading" aria-level={2} variant="heading" tabular>
              {formatFeet(totalFeet)}
            </Text>
          )}
          <Text
            variant={totalFeet > 0 ? 'caption' : 'bodyStrong'}
            color={totalFeet > 0 ? 'textSecondary' : 'text'}
          >
            {getHint(studio, tool)}
          </Text>
        </View>
        <ShapeControls
          trace={trace}
          selected={selected}
          noun={tool === 'roofline' || tool === 'stakes' ? 'line' : tool}
          onAdd={() => trace.startShape(createToolShape(tool, summary))}
          onEdit={selected?.role === 'window' ? undefined : onEdit}
        />
      </PanelRow>
      <ScrollView style={styles.list}>
        {elements.map((element) => (
          <ShapeRow
            key={element.id}
            icon={TOOLS[getElementTool(element)].icon}
            color={element.color}
            title={element.title}
            caption={getElementCaption(element, studio.style)}
            label={element.label}
            isSelected={element.id === selected?.id}
            onPress={() => onEdit(element)}
          />
        ))}
        <ScaleRows trace={trace} references={references} onEdit={onEdit} />
      </ScrollView>
      <PanelRow>
        <Button label="Preview" variant="secondary" onPress={studio.showPreview} />
        <Button
          label="Use in estimate"
          disabled={studio.pricingGap === 'lights' || (references.length > 0 && totalFeet === null)}
          loading={actions.pendingAction === 'addToEstimate'}
          onPress={studio.requestEstimate}
          style={styles.flexible}
        />
      </PanelRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  tools: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  statusRow: { minHeight: 54, paddingVertical: spacing.xs },
  flexible: { flex: 1 },
  list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
}));
