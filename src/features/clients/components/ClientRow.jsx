import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import {
  Badge,
  Card,
  createThemedStyles,
  SwipeActions,
  Text,
  useTheme,
} from '../../../design-system';
import { callContact, textContact } from '../../../navigation/externalLinks';
import { ROUTES } from '../../../navigation/routeNames';
import { describeAddresses, describeContact } from '../clientSummary';
import { ClientPicture } from './ClientPicture';

function createSwipeActions(client) {
  if (!client.phone) return [];
  return [
    { label: 'Call', icon: Phone, tone: 'success', onPress: () => callContact(client) },
    { label: 'Text', icon: MessageSquare, tone: 'info', onPress: () => textContact(client) },
  ];
}

export function ClientRow({ client }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const contact = describeContact(client);

  return (
    // The key closes an open row when the list recycles it for another client.
    <SwipeActions key={client.id} actions={createSwipeActions(client)}>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate(ROUTES.ClientDetail, { clientId: client.id })}
      >
        <ClientPicture client={client} size={60} />
        <View style={styles.body}>
          <View style={styles.nameRow}>
            <Text variant="subheading" numberOfLines={1} style={styles.name}>
              {client.name}
            </Text>
            {client.status === 'inactive' && <Badge label="Inactive" />}
          </View>
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            {describeAddresses(client) ?? 'No address yet'}
          </Text>
          {Boolean(contact) && (
            <Text variant="footnote" color="textTertiary" numberOfLines={1}>
              {contact}
            </Text>
          )}
        </View>
        <ChevronRight size={18} color={colors.textTertiary} />
      </Card>
    </SwipeActions>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  body: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
}));
