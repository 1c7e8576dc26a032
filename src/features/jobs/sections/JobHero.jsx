import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';
import { Badge, createThemedStyles, QuickAction, Text } from '../../../design-system';
import { ContactActionRow } from '../../clients/components/ContactActionRow';
import { CoverPhoto } from '../../properties/components/CoverPhoto';
import { openDirections } from '../../properties/directions';
import { formatJobTitle } from '../jobText';
import { getJobStatusBadge } from '../jobTypes';

export function JobHero({ job, isOffice }) {
  const styles = useStyles();
  const { client, property } = job;
  return (
    <>
      <CoverPhoto property={property} />
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading">
          {formatJobTitle(job)}
        </Text>
        <Badge {...getJobStatusBadge(job)} />
      </View>
      {isOffice && (
        <ContactActionRow client={client}>
          <QuickAction
            icon={Navigation}
            label="Navigate"
            tone="primary"
            disabled={!property}
            onPress={() => openDirections(property)}
          />
        </ContactActionRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: { alignItems: 'flex-start', gap: spacing.xs },
}));
