import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../theme/createThemedStyles';
import { IconButton } from './IconButton';

/** Render as the last child of Screen. `label` is the accessible name. */
export function FloatingAddButton({ label, onPress, icon = Plus }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.anchor, { bottom: bottomInset }]}>
      <IconButton
        icon={icon}
        label={label}
        onPress={onPress}
        variant="filled"
        size="large"
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ contentColumn, shadows, spacing }) => ({
  anchor: {
    ...contentColumn,
    position: 'absolute',
    alignItems: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: { borderRadius: 18, boxShadow: shadows.primary },
}));
