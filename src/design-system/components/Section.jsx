import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Button } from './Button';
import { Text } from './Text';

/** `action` holds Button props, such as `{ label, onPress, icon }`. */
export function Section({ title, action, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="ghost" size="small" style={styles.action} {...action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  title: { flex: 1 },
  // Negative margins keep the 44-point target without making the header taller than its title.
  action: { marginVertical: -10, marginRight: -spacing.md },
}));
