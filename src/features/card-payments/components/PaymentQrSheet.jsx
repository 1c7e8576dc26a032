import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { Button, createThemedStyles, Sheet, Text } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';

const CODE_SIZE = 248;
const QUIET_ZONE_MODULES = 4;

function QrCode({ value }) {
  const { data: rows, size } = encode(value, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const modules = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  // Black on white in both themes, because some cameras cannot read an inverted code.
  return (
    <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={2} fill="#FFFFFF" />
      <Path d={modules.join('')} fill="#000000" />
    </Svg>
  );
}

/** Shows the payment link `url` to a client at the door. The amount follows live updates. */
export function PaymentQrSheet({ invoice, url, isOpen, onClose }) {
  const styles = useStyles();
  if (!url) return null;
  return (
    <Sheet
      title="Scan to pay"
      subtitle={`Invoice #${invoice.number} · ${invoice.client.name}`}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <View style={styles.content}>
        <View accessible role="img" aria-label="QR code of the payment link">
          <QrCode value={url} />
        </View>
        <Text
          variant="title"
          color={invoice.dueNow > 0 ? 'text' : 'success'}
          aria-live="polite"
          tabular
        >
          {invoice.dueNow > 0 ? `${formatCurrency(invoice.dueNow)} due now` : 'Paid in full'}
        </Text>
        <Text color="textSecondary" align="center">
          The client points their phone's camera at the code to open this invoice.
        </Text>
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { alignItems: 'center', gap: spacing.sm },
}));
