import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, View } from 'react-native';
import { Button, ChipGroup, createThemedStyles, Text } from '../../../design-system';
import { CanvasPanel, PanelRow } from '../../tracing/components/CanvasPanel';
import { SaveButton } from '../../tracing/components/SaveButton';
import { ANIMATIONS } from '../lightOptions';
import { LightTypePicker } from './LightTypePicker';
import { PalettePicker } from './PalettePicker';

const PANEL_HEIGHT_RATIO = 0.46;
const APPROVED_LABELS = { label: 'Save copy', savedLabel: 'Approved' };
const ANIMATION_OPTIONS = Object.entries(ANIMATIONS).map(([value, label]) => ({ value, label }));

function StudioButtons({ studio }) {
  const styles = useStyles();
  const { actions } = studio;

  if (!studio.render) {
    return (
      <Button
        label="Generate"
        icon={Sparkles}
        loading={Boolean(studio.progress)}
        onPress={studio.failure ? studio.failure.retry : studio.generate}
        style={styles.mainButton}
      />
    );
  }

  const approvedLabels = actions.design?.approvedAt && APPROVED_LABELS;
  return (
    <>
      <SaveButton
        {...approvedLabels}
        isSaved={actions.isSaved}
        loading={actions.pendingAction === 'save'}
        onPress={actions.save}
      />
      <Button
        label="Use in estimate"
        loading={actions.pendingAction === 'addToEstimate'}
        onPress={studio.requestEstimate}
        style={styles.mainButton}
      />
    </>
  );
}

/** The design's light type, colours and animation. Once there is a mockup, each change redraws it. */
export function StylePanel({ studio }) {
  const styles = useStyles();
  const { style, changeStyle } = studio;

  return (
    <CanvasPanel heightRatio={PANEL_HEIGHT_RATIO}>
      <ScrollView contentContainerStyle={styles.content} style={styles.scroll}>
        <LightTypePicker
          value={style.lightType}
          palette={style}
          onChange={(lightType) => changeStyle({ lightType })}
        />
        <PalettePicker palette={style} onChange={changeStyle} />
        <View>
          <Text variant="label" color="textSecondary">
            Animate
          </Text>
          <ChipGroup
            scrollable
            label="Animate"
            options={ANIMATION_OPTIONS}
            value={style.animation}
            onChange={(animation) => changeStyle({ animation })}
          />
        </View>
      </ScrollView>
      <PanelRow>
        <StudioButtons studio={studio} />
      </PanelRow>
    </CanvasPanel>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  scroll: { borderBottomWidth: 1, borderColor: colors.divider },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  mainButton: { flex: 1 },
}));
