import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import {
  Card,
  createThemedStyles,
  Divider,
  ProgressMeter,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';

function Figure({ cardTitle, label, value, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${cardTitle}, ${label}, ${value}`}
      onPress={onPress}
      style={styles.figure}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" tabular>
        {value}
      </Text>
    </Touchable>
  );
}

/**
 * One row of a report. Its upper part calls `onPress`, and holds `value` or `badge`, and `meter`
 * (ProgressMeter props) or `details`. Each of `figures` (`{ label, value, onPress }`) is a button.
 */
export function BreakdownCard({
  leading,
  title,
  subtitle,
  value,
  badge,
  meter,
  details,
  figures,
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card padded={false}>
      <Touchable onPress={onPress} style={styles.summary}>
        <View style={styles.titleRow}>
          {leading}
          <View style={styles.titles}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="footnote" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.value}>
            {badge ?? (
              <Text variant="subheading" tabular>
                {value}
              </Text>
            )}
          </View>
          <ChevronRight size={18} color={colors.textTertiary} />
        </View>
        {meter && (
          <View aria-hidden>
            <ProgressMeter {...meter} />
          </View>
        )}
        {details}
      </Touchable>
      {figures && (
        <>
          <Divider />
          <View style={styles.figures}>
            {figures.map((figure) => (
              <Figure key={figure.label} cardTitle={title} {...figure} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  value: { marginRight: -spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.sm },
  // Three equal columns. An amount that is wider than its column wraps the rest to a new line.
  figure: {
    flexGrow: 1,
    minWidth: '33%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
