import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import {
  useGetCompanyQuery,
  useListInvoicesQuery,
  useListMessagesQuery,
  useSendMessageMutation,
} from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { Badge, MenuGroup, MenuRow, showToast, useConfirm } from '../../../design-system';
import { formatCurrency } from '../../../lib/money';
import { ROUTES } from '../../../navigation/routeNames';
import { CreateInvoiceRow } from './CreateInvoiceRow';
import { SendPhotosSheet } from './SendPhotosSheet';

const MESSAGE_BODIES = {
  payment_request: "We've finished at your house. Here's the remaining balance.",
  photo: 'Here are photos from our visit.',
  review_link:
    "Thank you for choosing us. If you're happy with the work, would you leave a review?",
};

/** Sends one kind of follow-up as a message, and tells which were sent since the job was done. */
function useFollowUps(job, work) {
  const confirm = useConfirm();
  const [sendMessage] = useSendMessageMutation();
  const { currentData: messages } = useListMessagesQuery({ clientId: job.clientId });
  const doneTime = Date.parse(work.completions[0]?.createdAt ?? job.end);
  const sentTypes = (messages?.items ?? [])
    .filter(({ isFromClient, sentAt }) => !isFromClient && Date.parse(sentAt) >= doneTime)
    // Creating an invoice posts it with an empty body, and emails no request.
    .filter(({ body }) => body !== '')
    .flatMap(({ attachments }) => attachments.map(({ type }) => type));

  async function send(attachments) {
    const body = MESSAGE_BODIES[attachments[0].type];
    await sendMessage({ body: { clientId: job.clientId, body, attachments } }).unwrap();
    showToast({ tone: 'success', message: `Sent to ${job.client.name}` });
  }

  async function confirmAndSend(title, attachment) {
    const message = `${job.client.name} gets this message: “${MESSAGE_BODIES[attachment.type]}”`;
    if (!(await confirm({ title, message, confirmLabel: 'Send' }))) return;
    await send([attachment]).catch(showErrorToast);
  }

  return { sentTypes, send, confirmAndSend };
}

function OfferRow({ isSent, isAvailable = true, tone, onPress, ...props }) {
  const badge = isSent ? <Badge label="Sent" tone="success" icon={Check} /> : undefined;
  const offerProps = isAvailable ? { tone, onPress } : { tone: 'neutral' };
  return <MenuRow {...props} {...offerProps} trailing={badge} />;
}

function BalanceOffer({ job, followUps }) {
  const { currentData, error } = useListInvoicesQuery({ jobId: job.id });
  const invoices = currentData?.items.filter(({ status }) => status !== 'void');
  const invoice = invoices?.find(({ balance }) => balance > 0);

  function describeBalance() {
    if (!invoices) return error?.message ?? 'Checking the balance…';
    if (invoice) return `${formatCurrency(invoice.balance)} left on invoice #${invoice.number}`;
    return 'Paid in full';
  }

  if (invoices?.length === 0) return <CreateInvoiceRow job={job} />;
  return (
    <OfferRow
      icon={HandCoins}
      tone="success"
      title={invoice ? 'Send the balance request' : 'Balance'}
      subtitle={describeBalance()}
      isSent={followUps.sentTypes.includes('payment_request')}
      isAvailable={Boolean(invoice)}
      onPress={() =>
        followUps.confirmAndSend(`Request ${formatCurrency(invoice.balance)}?`, {
          type: 'payment_request',
          refId: invoice.id,
        })
      }
    />
  );
}

function ReviewOffer({ followUps }) {
  const navigation = useNavigation();
  const { currentData: company } = useGetCompanyQuery();
  const isLinkMissing = company?.reviewUrl === null;

  return (
    <OfferRow
      icon={Star}
      tone="warning"
      title="Send the review link"
      subtitle={isLinkMissing ? 'Add your review link first' : 'Ask while the work is fresh'}
      isSent={followUps.sentTypes.includes('review_link')}
      onPress={() =>
        isLinkMissing
          ? navigation.navigate(ROUTES.ReviewLinkSettings)
          : followUps.confirmAndSend('Ask for a review?', { type: 'review_link' })
      }
    />
  );
}

export function FollowUpOffers({ job, work }) {
  const followUps = useFollowUps(job, work);
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const hasPhotos = work.photos.length > 0;

  return (
    <>
      <MenuGroup title="Follow up">
        <BalanceOffer job={job} followUps={followUps} />
        <OfferRow
          icon={Images}
          title={hasPhotos ? 'Send the photos' : 'Photos'}
          subtitle={hasPhotos ? 'They also appear in the portal' : 'None from the crew yet'}
          isSent={followUps.sentTypes.includes('photo')}
          isAvailable={hasPhotos}
          onPress={() => setIsPhotoSheetOpen(true)}
        />
        <ReviewOffer followUps={followUps} />
      </MenuGroup>
      <SendPhotosSheet
        job={job}
        work={work}
        isOpen={isPhotoSheetOpen}
        onSend={followUps.send}
        onClose={() => setIsPhotoSheetOpen(false)}
      />
    </>
  );
}
