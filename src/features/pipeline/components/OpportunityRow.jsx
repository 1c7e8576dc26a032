import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../../app/useProfile';
import { formatStreet } from '../../../lib/addresses';
import { ROUTES } from '../../../navigation/routeNames';
import { HomeCard } from '../../documents/components/HomeCard';
import { describeFollowUp } from '../describeFollowUp';
import { getStage } from '../stages';

/** A list card that opens the opportunity. */
export function OpportunityRow({ opportunity }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { id, client, property, stage, value, followUpDate } = opportunity;
  const { label, tone } = getStage(stage);
  const followUp = followUpDate && describeFollowUp(followUpDate, timeZone);

  return (
    <HomeCard
      property={property}
      title={client.name}
      subtitle={property ? formatStreet(property.address) : 'No address yet'}
      amount={value > 0 ? value : null}
      status={{ label, tone }}
      caption={followUp?.label}
      captionColor={followUp?.tone}
      onPress={() => navigation.navigate(ROUTES.OpportunityDetail, { opportunityId: id })}
    />
  );
}
