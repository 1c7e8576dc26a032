import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { showErrorToast } from '../../../api/showErrorToast';
import {
  Button,
  createThemedStyles,
  ErrorView,
  Screen,
  ScreenHeader,
  Skeleton,
  StickyFooter,
} from '../../../design-system';
import { usePdfDownload } from '../hooks/usePdfDownload';

const VIEWER_ERROR = { message: "This PDF couldn't be shown." };
const PAGE_SKELETON_HEIGHT = 420;

function PdfContent({ source, onRetry }) {
  const styles = useStyles();
  const { pdf } = useAdapters();
  const downloadPdf = usePdfDownload();
  const [file, setFile] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    downloadPdf(source).then(setFile, setError);
  }, [downloadPdf, source]);

  if (error) return <ErrorView error={error} onRetry={onRetry} />;
  if (!file) {
    return (
      <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
        <Skeleton height={PAGE_SKELETON_HEIGHT} />
      </View>
    );
  }
  return (
    <>
      <pdf.Viewer file={file} onError={() => setError(VIEWER_ERROR)} style={styles.viewer} />
      <StickyFooter>
        <Button
          label="Share PDF"
          icon={Share}
          onPress={() => pdf.shareFile(file).catch(showErrorToast)}
        />
      </StickyFooter>
    </>
  );
}

export function PdfScreen({ navigation, route }) {
  const { source } = route.params;
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen>
      <ScreenHeader title={source.title} onBack={navigation.goBack} />
      <PdfContent key={retryCount} source={source} onRetry={() => setRetryCount(retryCount + 1)} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  skeleton: { padding: spacing.lg },
  viewer: { flex: 1, backgroundColor: colors.background },
}));
