import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { useConfirmPinMutation } from '../../../api/api';
import { showErrorToast } from '../../../api/showErrorToast';
import { Button, Card, createThemedStyles, Section, showToast, Text } from '../../../design-system';
import { PropertyMap } from '../../properties/components/PropertyMap';
import { hasCoordinates } from '../../properties/coordinates';
import { useIsAdmin } from '../../settings/hooks/useIsAdmin';

/** Offers an admin the first located clock-in as the pin of a property that has none. */
export function PinProposal({ job: { property }, work }) {
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  const [confirmPin, { isLoading }] = useConfirmPinMutation();
  const entry = work.timeEntries.find(hasCoordinates);
  if (!isAdmin || !entry || !property || hasCoordinates(property)) return null;

  async function savePin() {
    try {
      await confirmPin({ id: entry.id }).unwrap();
      showToast({ tone: 'success', message: 'Map pin saved' });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Section title="Proposed map pin">
      <Card padded={false}>
        <PropertyMap property={{ ...property, lat: entry.lat, lng: entry.lng }} />
        <View style={styles.body}>
          <Text color="textSecondary">
            {`This property has no pin. ${entry.user.name} clocked in here: “${entry.reason}”`}
          </Text>
          <Button
            label="Use as the map pin"
            icon={MapPin}
            variant="secondary"
            loading={isLoading}
            onPress={savePin}
          />
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  body: { gap: spacing.md, padding: spacing.lg },
}));
