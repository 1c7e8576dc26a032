import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../../app/useProfile';
import { Card } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { PaymentEntry } from '../../documents/components/PaymentEntry';

/** A card for a payment outside its invoice. Without `onPress` it opens that invoice. */
export function PaymentRow({ payment, showClient = false, onPress }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();

  function openInvoice() {
    navigation.navigate(ROUTES.InvoiceDetail, { invoiceId: payment.invoiceId });
  }

  return (
    <Card padded={false}>
      <PaymentEntry
        payment={payment}
        timeZone={timeZone}
        payer={showClient ? payment.client.name : undefined}
        note={`Invoice #${payment.invoice.number}`}
        onPress={onPress ?? openInvoice}
      />
    </Card>
  );
}
