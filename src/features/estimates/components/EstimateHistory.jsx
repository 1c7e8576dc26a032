import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { useTimeZone } from '../../../app/useProfile';
import {
  Card,
  createThemedStyles,
  IconTile,
  lightTheme,
  Photo,
  Section,
  Text,
} from '../../../design-system';
import { formatDateTime } from '../../../lib/dates';

/** Returns what has happened to the estimate, newest first. */
function listEvents(
  { signature, declinedAt, declineReason, viewedAt, remindedAt, sentAt, createdAt },
  changeRequests,
) {
  const events = [
    {
      title: `Signed by ${signature?.name}`,
      at: signature?.at,
      icon: Signature,
      tone: 'success',
      image: signature?.image,
    },
    {
      title: 'Declined by the client',
      at: declinedAt,
      icon: CircleX,
      tone: 'danger',
      quote: declineReason,
    },
    ...changeRequests.map((request) => ({
      title: 'Change requested by the client',
      at: request.sentAt,
      icon: PencilLine,
      tone: 'warning',
      quote: request.body,
    })),
    { title: 'Reminder sent', at: remindedAt, icon: BellRing, tone: 'info' },
    { title: 'Viewed by the client', at: viewedAt, icon: Eye, tone: 'primary' },
    { title: 'Proposal sent', at: sentAt, icon: Send, tone: 'info' },
    { title: 'Created', at: createdAt, icon: FileText, tone: 'neutral' },
  ];
  return events
    .filter((event) => event.at)
    .sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

export function EstimateHistory({ estimate, changeRequests }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const getMediaUrl = useMediaUrl();
  const events = listEvents(estimate, changeRequests);

  return (
    <Section title="History">
      <Card role="list">
        {events.map(({ title, at, icon, tone, image, quote }, index) => {
          const isLast = index === events.length - 1;
          return (
            <View key={`${title} ${at}`} role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <IconTile icon={icon} tone={tone} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[styles.body, !isLast && styles.spacedBody]}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="footnote" color="textSecondary">
                  {formatDateTime(at, timeZone)}
                </Text>
                {Boolean(quote) && <Text style={styles.quote}>{`“${quote}”`}</Text>}
                {image && (
                  <View style={styles.signatureTile}>
                    <Photo
                      uri={getMediaUrl(image.url)}
                      label="Client's signature"
                      resizeMode="contain"
                      radius={0}
                      style={styles.signature}
                    />
                  </View>
                )}
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.track },
  body: { flex: 1 },
  spacedBody: { paddingBottom: spacing.lg },
  quote: { marginTop: spacing.xs },
  // A signature is dark ink, so its tile stays light in the dark theme.
  signatureTile: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: lightTheme.colors.surface,
  },
  signature: { height: 72, backgroundColor: lightTheme.colors.surface },
}));
