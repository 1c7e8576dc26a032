import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { usePreviewBatchQuery } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import { FormSkeleton, Screen, ScreenHeader, Text } from '../../../design-system';
import { DateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { addCalendarDays, getToday } from '../../../lib/dates';
import { formatCount } from '../../../lib/numbers';
import { CrewSelectField } from '../../crews/components/CrewSelectField';
import { CrewsView } from '../../routes/components/CrewsView';
import { MovesReview } from '../components/MovesReview';

const EMPTY = {
  icon: CalendarCheck,
  title: 'Nothing to book',
  message: 'These jobs no longer need a date.',
};

function BatchReview({ jobIds, crews }) {
  const today = getToday(useTimeZone());
  const [date, setDate] = useState(addCalendarDays(today, 1));
  const [crewId, setCrewId] = useState(crews[0].id);
  const query = usePreviewBatchQuery({ jobIds, crewId, date });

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
        <CrewSelectField value={crewId} onChange={setCrewId} />
      </FieldRow>
      <Text variant="footnote" color="textSecondary">
        Jobs fill the crew's first free hours, 15 minutes apart, and not before a client's earliest
        date.
      </Text>
    </>
  );

  return <MovesReview query={query} header={header} empty={EMPTY} verb="Book" pastVerb="Booked" />;
}

export function ScheduleBatchScreen({ navigation, route }) {
  const { jobIds } = route.params;
  return (
    <Screen>
      <ScreenHeader
        title={`Schedule ${formatCount(jobIds.length, 'job')}`}
        onBack={navigation.goBack}
      />
      <CrewsView skeleton={<FormSkeleton />}>
        {(crews) => <BatchReview jobIds={jobIds} crews={crews} />}
      </CrewsView>
    </Screen>
  );
}
