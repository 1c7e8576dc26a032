import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { useTimeZone } from '../../../app/useProfile';
import {
  Badge,
  Card,
  createThemedStyles,
  IconTile,
  Photo,
  Text,
  useTheme,
} from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { openExternalUrl } from '../../../navigation/externalLinks';
import { getEstimateStatus, getInvoiceStatus, isInvoiceUnpaid } from '../../documents/statuses';
import { getProposalStatus, isAwaitingSignature } from '../../portal/clientStatuses';
import { ATTACHMENT_WIDTH } from './Bubble';

function CardFrame({ photo, icon, tone, caption, title, status, actionLabel, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const getMediaUrl = useMediaUrl();
  return (
    <Card padded={false} onPress={onPress} style={styles.card}>
      {photo && <Photo uri={getMediaUrl(photo.thumbnailUrl)} aspectRatio={2} radius={0} />}
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.fill}>
          <Text variant="footnote" color="textSecondary">
            {caption}
          </Text>
          <Text variant="subheading" tabular>
            {title}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        {status && <Badge {...status} />}
        <Text variant="label" color="primary" align="right" style={styles.fill}>
          {actionLabel}
        </Text>
        <ChevronRight size={16} color={colors.primary} />
      </View>
    </Card>
  );
}

function EstimateCard({ attachment: { estimate }, thread }) {
  const navigation = useNavigation();
  const { isClientSide } = thread;
  return (
    <CardFrame
      photo={estimate.property?.coverPhoto}
      icon={FileText}
      tone="primary"
      caption={`${isClientSide ? 'Proposal' : 'Estimate'} #${estimate.number}`}
      title={formatCurrency(estimate.total)}
      status={isClientSide ? getProposalStatus(estimate) : getEstimateStatus(estimate)}
      actionLabel={isClientSide && isAwaitingSignature(estimate) ? 'Review' : 'Open'}
      onPress={() => navigation.navigate(thread.estimateRoute, { estimateId: estimate.id })}
    />
  );
}

function PaymentRequestCard({ attachment: { invoice }, thread }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const isUnpaid = isInvoiceUnpaid(invoice);
  return (
    <CardFrame
      icon={Receipt}
      tone="success"
      caption={`Invoice #${invoice.number}`}
      title={isUnpaid ? `${formatCurrency(invoice.dueNow)} due` : formatCurrency(invoice.total)}
      status={getInvoiceStatus(invoice, timeZone)}
      actionLabel={thread.isClientSide && isUnpaid ? 'View and pay' : 'Open'}
      onPress={() => navigation.navigate(thread.invoiceRoute, { invoiceId: invoice.id })}
    />
  );
}

function ReviewLinkCard({ attachment: { reviewUrl }, thread }) {
  return (
    <CardFrame
      icon={Star}
      tone="warning"
      caption="It takes about a minute"
      title="How did we do?"
      actionLabel={thread.isClientSide ? 'Leave a review' : 'Open review page'}
      onPress={() => openExternalUrl(reviewUrl, "This device can't open the review page.")}
    />
  );
}

const CARDS_BY_TYPE = {
  estimate: EstimateCard,
  payment_request: PaymentRequestCard,
  review_link: ReviewLinkCard,
};

/** The card of an attachment that is not a photo or a video. */
export function RecordCard({ attachment, thread }) {
  const TypedCard = CARDS_BY_TYPE[attachment.type];
  return <TypedCard attachment={attachment} thread={thread} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { width: ATTACHMENT_WIDTH, maxWidth: '100%' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 42,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
