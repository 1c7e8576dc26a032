import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';
import { useProfile } from '../../../app/useProfile';
import { showToast } from '../../../design-system';

/** Returns a function that opens the share sheet for a document's link. */
export function useShareLink(kind) {
  const { share } = useAdapters();
  const { company } = useProfile();

  return async function shareLink(url) {
    const title = `Your ${kind.clientNoun.toLowerCase()} from ${company.name}`;
    try {
      const result = await share.shareLink({ title, message: title, url });
      if (result === 'copied') showToast({ tone: 'success', message: 'Link copied' });
    } catch (error) {
      showErrorToast(error);
    }
  };
}
