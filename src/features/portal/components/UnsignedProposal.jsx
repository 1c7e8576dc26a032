import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useViewPortalEstimateMutation } from '../../../api/api';
import { Button, Notice } from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { ChangeRequestButton } from '../../messages/components/ChangeRequestButton';
import { useApprovalForm } from '../hooks/useApprovalForm';
import { useExtras } from '../hooks/useExtras';
import { AmountFooter } from './AmountFooter';
import { DeclineSheet } from './DeclineSheet';
import { ProposalPage } from './ProposalPage';
import { RenewalNotice } from './RenewalNotice';
import { SignatureForm } from './SignatureForm';

const REVISED_NOTICE = {
  tone: 'warning',
  title: 'This proposal was just updated',
  message: 'Review the changes and your extras, then sign again.',
};
const CHANGE_NOTICE = {
  title: 'This is a change to your order',
  message: 'Once you sign, it replaces the earlier proposal. Your payments carry over.',
};

/** A proposal that the client can approve or decline. Other props go to ProposalPage. */
export function UnsignedProposal({ proposal, ...pageProps }) {
  const { id, revision, status } = proposal;
  const pageRef = useRef(null);
  const revisedNoticeRef = useRef(null);
  const signatureRef = useRef(null);
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);
  const [reportViewed] = useViewPortalEstimateMutation();
  const { pricedProposal, selectedItemIndexes, selectExtra } = useExtras(proposal);
  const { form, wasRevised, submit, isSubmitting, submitError } = useApprovalForm(
    proposal,
    selectedItemIndexes,
  );

  useEffect(() => {
    if (status === 'sent') reportViewed({ id });
  }, [id, reportViewed, status]);

  useEffect(() => {
    if (wasRevised) pageRef.current.scrollToView(revisedNoticeRef.current);
  }, [revision, wasRevised]);

  async function approve() {
    Keyboard.dismiss();
    await submit();
    if (form.getFieldState('signature').invalid) pageRef.current.scrollToView(signatureRef.current);
  }

  return (
    <ProposalPage
      ref={pageRef}
      proposal={pricedProposal}
      onSelectExtra={selectExtra}
      intro={
        <>
          {wasRevised && (
            <View ref={revisedNoticeRef} collapsable={false}>
              <Notice {...REVISED_NOTICE} />
            </View>
          )}
          <RenewalNotice proposal={pricedProposal} />
          {proposal.supersedesEstimateId && <Notice {...CHANGE_NOTICE} />}
        </>
      }
      signing={
        <>
          <SignatureForm ref={signatureRef} form={form} hasTerms={Boolean(proposal.terms)} />
          <ChangeRequestButton proposal={proposal} />
          <Button
            variant="ghost"
            size="small"
            label="Decline this proposal"
            onPress={() => setIsDeclineOpen(true)}
          />
          <DeclineSheet
            proposal={proposal}
            isOpen={isDeclineOpen}
            onClose={() => setIsDeclineOpen(false)}
          />
        </>
      }
      footer={
        <AmountFooter
          label="Total"
          amount={pricedProposal.total}
          action={{
            label: proposal.isRenewal ? 'Renew and sign' : 'Approve and sign',
            loading: isSubmitting,
            onPress: approve,
          }}
        >
          <SubmitErrorNotice error={submitError} onRetry={approve} />
        </AmountFooter>
      }
      {...pageProps}
    />
  );
}
