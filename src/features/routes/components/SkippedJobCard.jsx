import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';
import { Card, createThemedStyles, IconTile, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';

/** A job that a route or plan left out. It opens the screen where the cause can be fixed. */
export function SkippedJobCard({ job }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { jobId, clientId, propertyId } = job;
  const hasNoPin = job.reason === 'no_coordinates';
  const opensProperty = hasNoPin && Boolean(propertyId);

  function openFix() {
    if (opensProperty) navigation.navigate(ROUTES.PropertyForm, { clientId, propertyId });
    else navigation.navigate(ROUTES.JobDetail, { jobId });
  }

  return (
    <Card onPress={openFix} style={styles.card}>
      <IconTile icon={hasNoPin ? MapPinOff : CalendarX} tone="warning" />
      <View style={styles.body}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {job.clientName}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {job.message}
        </Text>
      </View>
      <Text variant="label" color="primary">
        {opensProperty ? 'Set pin' : 'Open'}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
}));
