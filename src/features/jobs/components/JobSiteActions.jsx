import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { Button, createThemedStyles } from '../../../design-system';
import { callContact } from '../../../navigation/externalLinks';
import { openDirections } from '../../properties/directions';

/** Navigate and Call, sized for gloved hands. */
export function JobSiteActions({ job: { client, property } }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Button
        label="Navigate"
        icon={Navigation}
        size="large"
        disabled={!property}
        onPress={() => openDirections(property)}
        style={styles.navigate}
      />
      <Button
        label="Call"
        icon={Phone}
        size="large"
        variant="secondary"
        disabled={!client.phone}
        onPress={() => callContact(client)}
        style={styles.call}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  navigate: { flexGrow: 2 },
  call: { flexGrow: 1 },
}));
