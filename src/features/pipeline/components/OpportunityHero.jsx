import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { ROUTES } from '../../../navigation/routeNames';
import { ContactHero } from '../../clients/components/ContactHero';
import { StageCard } from './StageCard';

export function OpportunityHero({ opportunity }) {
  const navigation = useNavigation();
  const { client, property } = opportunity;

  function openClient() {
    navigation.navigate(ROUTES.ClientDetail, { clientId: client.id });
  }

  return (
    <ContactHero
      client={client}
      property={property}
      action={{ icon: UserRound, label: 'Client', onPress: openClient }}
    >
      <StageCard opportunity={opportunity} />
    </ContactHero>
  );
}
