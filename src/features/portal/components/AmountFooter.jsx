import { View } from 'react-native';
import { Button, createThemedStyles, StickyFooter, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { useIsWide } from '../hooks/useIsWide';
import { ASIDE_WIDTH, PAGE_COLUMN } from '../pageColumn';

/** An amount beside the page's one button. `action` holds Button props; `children` go above. */
export function AmountFooter({ label, amount, action, children }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <StickyFooter style={PAGE_COLUMN}>
      {children}
      <View style={styles.row}>
        <View accessible role="status" aria-live="polite" style={styles.amount}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant={isWide ? 'title' : 'heading'} tabular>
            {formatCurrency(amount)}
          </Text>
        </View>
        <Button {...action} style={isWide ? styles.wideButton : styles.button} />
      </View>
    </StickyFooter>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amount: { flexGrow: 1 },
  button: { flexGrow: 2, flexShrink: 1 },
  wideButton: { width: ASIDE_WIDTH },
}));
