import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { usePreviewBatchQuery } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { Screen, ScreenHeader, Text } from '../../../design-system';
import { DateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { addCalendarDays, getToday } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { CrewSelectField } from '../../crews/components/CrewSelectField';
import { useCrews } from '../../crews/useCrews';
import { formatJobCount } from '../../jobs/jobText';
import { MovesReview } from '../components/MovesReview';

export function ScheduleBatchScreen({ navigation, route }) {
  const { jobIds } = route.params;
  const today = getToday(useTimeZone());
  const { crews } = useCrews();
  const [date, setDate] = useState(addCalendarDays(today, 1));
  const [chosenCrewId, setChosenCrewId] = useState(null);
  const crewId = chosenCrewId ?? crews[0]?.id;
  const query = usePreviewBatchQuery({ jobIds, crewId, date }, { skip: !crewId });

  const header = (
    <>
      <FieldRow>
        <DateField
          label="Starting"
          pattern="MMM d"
          value={date}
          minimumDate={today}
          onChange={setDate}
        />
        <CrewSelectField value={crewId} onChange={setChosenCrewId} />
      </FieldRow>
      <Text variant="footnote" color="textSecondary">
        Jobs fill the crew's first free hours, 15 minutes apart, and not before a client's earliest
        date.
      </Text>
    </>
  );
  const empty = {
    icon: Truck,
    title: 'Choose a crew',
    message: "The jobs are fitted into that crew's working hours.",
    action: { label: 'Open crews', onPress: () => navigation.navigate(ROUTES.Crews) },
  };

  return (
    <Screen>
      <ScreenHeader
        title={`Schedule ${formatJobCount(jobIds.length)}`}
        onBack={navigation.goBack}
      />
      <MovesReview query={query} header={header} empty={empty} verb="Book" pastVerb="Booked" />
    </Screen>
  );
}
