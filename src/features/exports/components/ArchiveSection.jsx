import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator, View } from 'react-native';
import { api, useListExportArchivesQuery, useRequestExportArchiveMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  Card,
  createThemedStyles,
  ErrorView,
  IconTile,
  ListSkeleton,
  Notice,
  Section,
  Text,
  useTheme,
} from '../../../design-system';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { formatFileSize } from '../formatFileSize';
import { useArchiveDownload } from '../hooks/useArchiveDownload';

// Only matters when the socket is down or an event is lost.
const FALLBACK_POLL_INTERVAL_MS = 5000;

function ArchiveCard({ title, message, tone, accessory, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.heading} aria-live="polite">
        <IconTile icon={FileArchive} tone={tone} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="footnote" color="textSecondary">
            {message}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

function ReadyArchive({ archive }) {
  const timeZone = useTimeZone();
  const { shareArchive, openInBrowser } = useArchiveDownload(archive);
  const createdAt = formatDateTime(archive.createdAt, timeZone);
  const expiresAt = formatDate(archive.expiresAt, timeZone, 'MMM d');
  return (
    <ArchiveCard
      tone="success"
      title={`Your export is ready · ${formatFileSize(archive.sizeBytes)}`}
      message={`Made ${createdAt}. Expires ${expiresAt}. It holds your clients' details, so keep it private.`}
    >
      <Button label="Save or share" icon={Share} onPress={shareArchive} />
      <Button
        label="Download in browser"
        icon={Download}
        variant="secondary"
        onPress={openInBrowser}
      />
    </ArchiveCard>
  );
}

function PendingArchive() {
  const { colors } = useTheme();
  api.endpoints.listExportArchives.useQuerySubscription(undefined, {
    pollingInterval: FALLBACK_POLL_INTERVAL_MS,
  });
  return (
    <ArchiveCard
      title="Preparing your export"
      message="Many photos can take a few minutes. You can leave and come back."
      accessory={<ActivityIndicator aria-label="Preparing" color={colors.primary} />}
    />
  );
}

/** The full export, for admins. */
export function ArchiveSection() {
  const { currentData, error, isFetching, refetch } = useListExportArchivesQuery();
  const [requestArchive] = useRequestExportArchiveMutation();
  const archives = currentData?.items;
  const latest = archives?.[0];
  // It stays available if a newer one has failed.
  const ready = archives?.find(({ status }) => status === 'ready');
  const isPending = latest?.status === 'pending';

  function startExport() {
    return requestArchive().unwrap().catch(showErrorToast);
  }

  function renderContent() {
    if (!archives && error && !isFetching) {
      return <ErrorView compact error={error} onRetry={refetch} />;
    }
    if (!archives) return <ListSkeleton rowCount={1} />;
    if (isPending) return <PendingArchive />;
    if (ready) return <ReadyArchive archive={ready} />;
    return (
      <ArchiveCard
        title="All your company's data"
        message="Every record, photo and video in one ZIP file, to keep or to take elsewhere."
      >
        <Button label="Prepare export" variant="secondary" onPress={startExport} />
      </ArchiveCard>
    );
  }

  return (
    <Section
      title="Full export"
      action={ready && !isPending ? { label: 'New export', onPress: startExport } : undefined}
    >
      {latest?.status === 'failed' && <Notice tone="danger" message={latest.message} />}
      {renderContent()}
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
}));
