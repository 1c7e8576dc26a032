import { useState } from 'react';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast, useConfirm, useSheetState } from '../../../design-system';
import { useRequest } from './useRequest';
import { useShareLink } from './useShareLink';

/** The link actions of a detail screen, and `runAction` for the screen's own. */
export function useDocumentActions(kind, document) {
  const confirm = useConfirm();
  const { runMutation } = useRequest();
  const shareLink = useShareLink(kind);
  const linkSheet = useSheetState();
  const [pendingEndpoint, setPendingEndpoint] = useState(null);

  /** Calls `endpoint` for this document after any `confirmation`, and reports a failure. */
  async function runAction(endpoint, { body, confirmation, successMessage, onSuccess }) {
    if (pendingEndpoint || (confirmation && !(await confirm(confirmation)))) return;
    setPendingEndpoint(endpoint);
    try {
      const response = await runMutation(endpoint, { id: document.id, body });
      if (successMessage) showToast({ tone: 'success', message: successMessage });
      await onSuccess?.(response);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setPendingEndpoint(null);
    }
  }

  function send() {
    const { email } = document.client;
    const resendConfirmation = {
      title: `Email the ${kind.clientNoun.toLowerCase()}?`,
      message: `A new link goes to ${email}. Earlier links keep working.`,
      confirmLabel: 'Send email',
    };
    return runAction(kind.endpoints.send, {
      body: { email: true },
      confirmation: document.sentAt && email ? resendConfirmation : null,
      onSuccess: (response) => linkSheet.open(kind.toLink(response)),
    });
  }

  function share() {
    return runAction(kind.endpoints.send, {
      body: { email: false },
      onSuccess: (response) => shareLink(kind.toLink(response).url),
    });
  }

  function revokeLinks() {
    return runAction(kind.endpoints.revokeLinks, {
      confirmation: {
        title: 'Turn off links?',
        message: `Every link to this ${kind.clientNoun.toLowerCase()} stops working. You can send a new one at any time.`,
        confirmLabel: 'Turn off links',
        destructive: true,
      },
      successMessage: 'Links turned off',
    });
  }

  return { runAction, pendingEndpoint, send, share, revokeLinks, linkSheet };
}
