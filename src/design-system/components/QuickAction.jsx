import { createThemedStyles } from '../theme/createThemedStyles';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tinted icon above a short label. Fills its share of a row. */
export function QuickAction({ icon, label, tone = 'primary', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.action, style]} {...props}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Text variant="captionStrong" color="textSecondary" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  action: { flex: 1, alignItems: 'center', gap: 6, borderRadius: radii.control },
}));
