import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { Card } from './Card';
import { Divider } from './Divider';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SINGLE_WORD_PATTERN = /^\S+$/;

/** A single word, such as an email address, is truncated, since it could only wrap mid-word. */
function getLineCount(text) {
  return SINGLE_WORD_PATTERN.test(text) ? 1 : 2;
}

/**
 * `leading` replaces the icon and `trailing` replaces the chevron. `note` is never truncated.
 * `emphasized` is for a `value` that is an amount.
 */
export function MenuRow({
  title,
  subtitle,
  note,
  value,
  emphasized = false,
  icon,
  tone = 'primary',
  leading,
  trailing,
  destructive = false,
  disabled = false,
  onPress,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasChevron = Boolean(onPress) && !disabled && !destructive && trailing === undefined;

  // A disabled row is grey and not faded, because its subtitle says why it is disabled.
  const activeTone = destructive ? 'danger' : tone;
  const activeTitleColor = destructive ? 'danger' : 'text';

  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={disabled ? 'neutral' : activeTone} />)}
      <View style={styles.titles}>
        <Text
          variant="bodyStrong"
          color={disabled ? 'textTertiary' : activeTitleColor}
          numberOfLines={getLineCount(title)}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="footnote" color="textSecondary" numberOfLines={getLineCount(subtitle)}>
            {subtitle}
          </Text>
        )}
        {Boolean(note) && (
          <Text variant="footnote" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant={emphasized ? 'bodyStrong' : 'body'}
          color={emphasized ? 'text' : 'textSecondary'}
          align="right"
          tabular
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textTertiary} />}
    </>
  );

  if (!onPress)
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    >
      {content}
    </Pressable>
  );
}

/** A card with a divider between its children. */
export function MenuGroup({ title, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {Boolean(title) && (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          color="textTertiary"
          style={styles.groupTitle}
        >
          {title}
        </Text>
      )}
      <Card padded={false}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.crewTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.neutralTint },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
  group: { gap: spacing.sm },
  groupTitle: { paddingHorizontal: spacing.xs },
  divider: { marginLeft: spacing.lg },
}));
