import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Avatar, createThemedStyles, QuickAction, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { describeContact } from '../../clients/clientSummary';
import { ContactActionRow } from '../../clients/components/ContactActionRow';
import { CoverPhoto } from '../../properties/components/CoverPhoto';
import { StageCard } from './StageCard';

export function OpportunityHero({ opportunity }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { client, property } = opportunity;

  return (
    <View style={styles.hero}>
      <CoverPhoto property={property} aspectRatio={2} />
      <View style={styles.identity}>
        {!property?.coverPhoto && <Avatar name={client.name} size={72} style={styles.avatar} />}
        <Text role="heading" aria-level={2} variant="title" align="center" style={styles.text}>
          {client.name}
        </Text>
        <Text selectable color="textSecondary" align="center" style={styles.text}>
          {describeContact(client)}
        </Text>
      </View>
      <ContactActionRow client={client}>
        <QuickAction
          icon={UserRound}
          label="Client"
          onPress={() => navigation.navigate(ROUTES.ClientDetail, { clientId: client.id })}
        />
      </ContactActionRow>
      <StageCard opportunity={opportunity} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  hero: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  identity: { alignItems: 'center' },
  avatar: { marginBottom: spacing.sm },
  text: { maxWidth: '100%' },
}));
