import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useSendRenewalsMutation } from '../../../api/api';
import {
  Button,
  DetailRow,
  Notice,
  showToast,
  StickyFooter,
  useConfirm,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { formatHomeCount } from '../../seasons/homeStages';
import { sumTotals } from '../offerSummary';

function describeDelivery(offers) {
  const unreachableCount = offers.filter(({ client }) => !client.email).length;
  const message = 'Each client is emailed a proposal that they can sign from the link.';
  if (unreachableCount === 0) return message;
  return `${message} For ${formatHomeCount(unreachableCount)} with no email, share the link from the estimate.`;
}

function describeBatch({ createdCount, skippedCount }) {
  const message = `Renewals sent to ${formatHomeCount(createdCount)}`;
  return skippedCount > 0 ? `${message}. ${skippedCount} no longer needed one.` : message;
}

export function SendRenewalsFooter({ offers, terms, notes }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [sendRenewals, { error, isLoading }] = useSendRenewalsMutation();
  const homesLabel = formatHomeCount(offers.length);

  async function sendOffers() {
    const isConfirmed = await confirm({
      title: `Send renewals to ${homesLabel}?`,
      message: describeDelivery(offers),
      confirmLabel: 'Send',
    });
    if (!isConfirmed) return;
    const homes = offers.map(({ id, pricing }) => ({ id, expectedTotal: pricing.total }));
    const { data: batch } = await sendRenewals({ body: { ...terms, notes, homes } });
    if (!batch) return;
    showToast({ tone: 'success', message: describeBatch(batch) });
    navigation.popTo(ROUTES.SeasonBoard, { season: terms.season });
  }

  return (
    <StickyFooter>
      {error && <Notice tone="danger" message={error.message} />}
      <DetailRow emphasized label="If all sign" value={formatCurrency(sumTotals(offers))} />
      <Button
        icon={Send}
        label={offers.length > 0 ? `Send to ${homesLabel}` : 'Choose homes'}
        disabled={offers.length === 0}
        loading={isLoading}
        onPress={sendOffers}
      />
    </StickyFooter>
  );
}
