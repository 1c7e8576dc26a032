import Ruler from 'lucide-react-native/icons/ruler';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import {
  createThemedStyles,
  EmptyView,
  MenuGroup,
  MetricTile,
  Notice,
  Text,
} from '../../../design-system';
import { formatPercent, formatQuantity } from '../../../lib/numbers';
import { countWreaths, formatBulbCount, formatLights } from '../loadList';
import { QuantityRow } from './QuantityRow';

const SOURCE_LABELS = {
  approved_design: 'From the approved design',
  design: "From the latest design, which the client hasn't approved",
  measurement: 'From the saved measurement',
};

/** `onMeasure` is omitted for crews, who cannot save measurements. */
export function CutList({ cutList, onMeasure }) {
  const styles = useStyles();
  if (!cutList) {
    return (
      <EmptyView
        compact
        icon={Ruler}
        title="Not measured yet"
        message={`The cut list appears once ${onMeasure ? 'you save' : 'the office saves'} a measurement or a design with a scale.`}
        action={onMeasure && { label: 'Measure the house', onPress: onMeasure }}
      />
    );
  }

  const { source, cuts, wreathDiameters, bulbCount, clipCount, watts, loadWarnings } = cutList;
  return (
    <>
      <View style={styles.totals}>
        <MetricTile label="Bulbs" value={formatQuantity(bulbCount)} />
        <MetricTile label="Clips" value={formatQuantity(clipCount)} />
        <MetricTile label="Watts" value={formatQuantity(watts)} />
      </View>
      {loadWarnings.map((message) => (
        <Notice key={message} tone="warning" icon={Zap} title="Split the load" message={message} />
      ))}
      <MenuGroup>
        {cuts.map((cut, index) => (
          <QuantityRow
            key={index}
            title={`${cut.name}, ${formatQuantity(cut.feet)} ft`}
            subtitle={`${formatLights(cut)} · ${formatBulbCount(cut)}`}
            quantity={`Cut ${formatQuantity(cut.cutFeet)} ft`}
          />
        ))}
        {countWreaths(wreathDiameters).map(({ diameter, count }) => (
          <QuantityRow
            key={`wreath-${diameter}`}
            title={`Wreath, ${diameter} in`}
            quantity={count}
          />
        ))}
      </MenuGroup>
      <Text variant="caption" color="textTertiary">
        {`${SOURCE_LABELS[source]}. Cuts include ${formatPercent(cutList.extraCordPct)} extra cord.`}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  totals: { flexDirection: 'row', gap: spacing.sm },
}));
