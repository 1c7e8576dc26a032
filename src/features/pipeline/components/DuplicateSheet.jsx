import { View } from 'react-native';
import { Badge, Button, Card, createThemedStyles, Sheet, Text } from '../../../design-system';
import { describeAddresses, describeContact } from '../../clients/clientSummary';
import { ClientPicture } from '../../clients/components/ClientPicture';

const MATCH_LABELS = {
  phone: 'Same phone',
  email: 'Same email',
  address: 'Same address',
  name: 'Same name',
};

function DuplicateCard({ duplicate, onOpenLead, onAddToClient }) {
  const styles = useStyles();
  const { client, matchedFields, openOpportunityId } = duplicate;
  const details = [describeContact(client), describeAddresses(client)].filter(Boolean);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <ClientPicture client={client} size={52} />
        <View style={styles.titles}>
          <Text variant="subheading" numberOfLines={2}>
            {client.name}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="footnote" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.badges}>
        {matchedFields.map((field) => (
          <Badge key={field} label={MATCH_LABELS[field]} tone="warning" />
        ))}
        {client.status === 'inactive' && <Badge label="Inactive" />}
      </View>
      {openOpportunityId && (
        <Button label="Open their current lead" onPress={() => onOpenLead(openOpportunityId)} />
      )}
      <Button
        label="Add lead to this client"
        variant={openOpportunityId ? 'secondary' : 'primary'}
        onPress={() => onAddToClient(client.id)}
      />
    </Card>
  );
}

/** `onSave(clientId)` gets null when the user chooses to create a new client. */
export function DuplicateSheet({ duplicates, onClose, onOpenLead, onSave }) {
  return (
    <Sheet
      isOpen={duplicates.length > 0}
      onClose={onClose}
      title="Already a client?"
      subtitle="These details match someone you have."
      footer={
        <Button label="No, add a new client" variant="secondary" onPress={() => onSave(null)} />
      }
    >
      {duplicates.map((duplicate) => (
        <DuplicateCard
          key={duplicate.client.id}
          duplicate={duplicate}
          onOpenLead={onOpenLead}
          onAddToClient={onSave}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
