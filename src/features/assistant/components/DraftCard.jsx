import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Button, Card, createThemedStyles, Divider, IconTile, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { LineItemSummary } from '../../documents/components/LineItemSummary';
import { TotalsSummary } from '../../documents/components/TotalsSummary';
import { pickLineItemFields } from '../../documents/lineItems';

/** An estimate that is not saved. Its button opens the editor, where the user can save it. */
export function DraftCard({ draft }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { client, property, items } = draft;

  function openEditor() {
    navigation.navigate(ROUTES.EstimateEditor, {
      clientId: client.id,
      propertyId: property?.id,
      lineItems: items.map(pickLineItemFields),
    });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={FileText} size={44} />
        <View style={styles.titles}>
          <Text variant="subheading">Draft estimate</Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {[client.name, property?.address].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <Divider />
      {items.map((item, index) => (
        <LineItemSummary key={index} item={item} />
      ))}
      <Divider />
      <TotalsSummary totals={draft} taxRate={draft.taxRate} style={styles.totals} />
      <Button label="Review in editor" onPress={openEditor} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  titles: { flex: 1 },
  totals: { marginVertical: spacing.sm },
}));
