import { View } from 'react-native';
import { Skeleton } from '../states/Skeleton';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

// The thresholds fit a half-width tile on a 360-point screen.
function selectValueVariant(value) {
  const characterCount = String(value).length;
  if (characterCount > 10) return 'subheading';
  return characterCount > 8 ? 'heading' : 'title';
}

/** Fills its share of a row. */
export function MetricTile({
  label,
  value,
  caption,
  icon,
  tone = 'primary',
  loading = false,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <Card style={[styles.tile, style]} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View>
        <View style={styles.value}>
          {loading ? (
            <Skeleton width={72} height={22} />
          ) : (
            <Text
              variant={selectValueVariant(value)}
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {value}
            </Text>
          )}
        </View>
        <Text variant="footnote" color="textSecondary">
          {label}
        </Text>
        {Boolean(caption) && (
          <Text variant="captionStrong" color={tone} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  tile: { flex: 1, gap: spacing.md, padding: 14 },
  value: { minHeight: typography.title.lineHeight, justifyContent: 'center' },
  caption: { marginTop: spacing.xs },
}));
