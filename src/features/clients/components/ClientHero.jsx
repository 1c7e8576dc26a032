import FilePlus from 'lucide-react-native/icons/file-plus';
import { Card, createThemedStyles, Text } from '../../../design-system';
import { findPropertyWithPhoto } from '../clientSummary';
import { useClientNavigation } from '../hooks/useClientNavigation';
import { ClientBalanceCard } from './ClientBalanceCard';
import { ContactHero } from './ContactHero';

export function ClientHero({ client, onPressBalance }) {
  const styles = useStyles();
  const { openNewEstimate } = useClientNavigation(client);

  return (
    <ContactHero
      client={client}
      property={findPropertyWithPhoto(client)}
      action={{ icon: FilePlus, label: 'New estimate', onPress: openNewEstimate }}
    >
      <ClientBalanceCard clientId={client.id} onPress={onPressBalance} />
      {Boolean(client.notes) && (
        <Card style={styles.notes}>
          <Text variant="label" color="textTertiary">
            Notes
          </Text>
          <Text selectable>{client.notes}</Text>
        </Card>
      )}
    </ContactHero>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notes: { gap: 2, paddingVertical: spacing.md },
}));
