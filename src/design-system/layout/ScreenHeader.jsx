import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Badge } from '../components/Badge';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';

// Titles are already large, and a higher scale truncates them beside the actions on a small phone.
const MAX_TITLE_FONT_SCALE = 1.1;

/** `actions` is a node at the right; `children` (search, chips) render below the title. */
export function ScreenHeader({
  overline,
  title,
  titleLineCount = 1,
  subtitle,
  count,
  large = false,
  onBack,
  actions,
  children,
}) {
  const styles = useStyles();
  const largeVariant = onBack || overline ? 'title' : 'display';
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
        <View style={styles.titles}>
          {Boolean(overline) && (
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {overline}
            </Text>
          )}
          <View style={styles.titleRow}>
            {Boolean(title) && (
              <Text
                role="heading"
                variant={large ? largeVariant : 'heading'}
                numberOfLines={titleLineCount}
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
            )}
            {Boolean(count) && <Badge label={count} tone="primary" />}
          </View>
          {Boolean(subtitle) && (
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, sizes, spacing }) => ({
  header: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.field },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
