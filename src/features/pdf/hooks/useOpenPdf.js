import { useNavigation } from '@react-navigation/native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';
import { showToast } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { usePdfDownload } from './usePdfDownload';

/** Returns a function that shows a PDF source, or saves it where there is no viewer. */
export function useOpenPdf() {
  const { pdf } = useAdapters();
  const navigation = useNavigation();
  const downloadPdf = usePdfDownload();

  return async function openPdf(source) {
    if (pdf.Viewer) {
      navigation.navigate(ROUTES.Pdf, { source });
      return;
    }
    showToast({ tone: 'info', message: `Downloading ${source.title}` });
    await downloadPdf(source).then(pdf.shareFile).catch(showErrorToast);
  };
}
