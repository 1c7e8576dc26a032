import { useAdapters } from '../../../adapters/AdaptersContext';
import { useProfile } from '../../../app/useProfile';
import { showToast } from '../../../design-system';

/** Returns a function that opens the share sheet for the file that `getFile` resolves to. */
export function useShareFile() {
  const { share } = useAdapters();
  const { company } = useProfile();

  return async function shareFile(getFile) {
    try {
      await share.shareFile({ title: `Lighting design by ${company.name}`, file: await getFile() });
    } catch {
      showToast({ tone: 'danger', message: "That couldn't be shared. Try again." });
    }
  };
}
