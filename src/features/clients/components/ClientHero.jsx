import FilePlus from 'lucide-react-native/icons/file-plus';
import { View } from 'react-native';
import { useMediaUrl } from '../../../api/useMediaUrl';
import {
  Avatar,
  Badge,
  Card,
  createThemedStyles,
  Photo,
  QuickAction,
  Text,
  useTheme,
} from '../../../design-system';
import { formatPhone } from '../../../lib/phone';
import { findHousePhoto } from '../clientSummary';
import { useClientNavigation } from '../hooks/useClientNavigation';
import { ClientBalanceCard } from './ClientBalanceCard';
import { ContactActionRow } from './ContactActionRow';

export function ClientHero({ client, onPressBalance }) {
  const styles = useStyles();
  const { radii } = useTheme();
  const getMediaUrl = useMediaUrl();
  const { openNewEstimate } = useClientNavigation(client);
  const { name, phone, email, notes } = client;
  const photo = findHousePhoto(client);
  const contactDetails = [phone && formatPhone(phone), email].filter(Boolean);

  return (
    <View style={styles.hero}>
      {photo && (
        <Photo
          uri={getMediaUrl(photo.url)}
          label={`House of ${name}`}
          aspectRatio={2}
          radius={radii.card}
        />
      )}
      <View style={styles.identity}>
        {!photo && <Avatar name={name} size={80} style={styles.avatar} />}
        <Text role="heading" aria-level={2} variant="title" align="center" style={styles.text}>
          {name}
        </Text>
        {contactDetails.map((detail) => (
          <Text key={detail} selectable color="textSecondary" align="center" style={styles.text}>
            {detail}
          </Text>
        ))}
        {client.status === 'inactive' && <Badge label="Inactive" style={styles.badge} />}
      </View>
      <ContactActionRow client={client}>
        <QuickAction icon={FilePlus} label="New estimate" onPress={openNewEstimate} />
      </ContactActionRow>
      <ClientBalanceCard clientId={client.id} onPress={onPressBalance} />
      {Boolean(notes) && (
        <Card style={styles.notes}>
          <Text variant="label" color="textTertiary">
            Notes
          </Text>
          <Text selectable>{notes}</Text>
        </Card>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  identity: { alignItems: 'center' },
  avatar: { marginBottom: spacing.md },
  text: { maxWidth: '100%' },
  badge: { marginTop: spacing.sm },
  notes: { gap: 2, paddingVertical: spacing.md },
}));
