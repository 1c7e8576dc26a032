import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useState } from 'react';
import { usePreviewRainDayQuery } from '../../../api/api';
import { ChipGroup, Field, Screen, ScreenHeader } from '../../../design-system';
import { DateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { addCalendarDays } from '../../../lib/dates';
import { CrewSelectField } from '../../crews/components/CrewSelectField';
import { MovesReview } from '../components/MovesReview';

const MODES = [
  { value: 'push', label: 'Shift the days' },
  { value: 'move', label: 'Pick a new day' },
];
const PUSH_HINT =
  'These jobs move to the next working day, and so do the ones after them, until a free day.';
const EMPTY = {
  icon: CloudSun,
  title: 'Nothing to move',
  message: 'This day has no jobs left to start. Choose another day or crew.',
};

export function RainDayScreen({ navigation, route }) {
  const [date, setDate] = useState(route.params.date);
  const [crewId, setCrewId] = useState(route.params.crewId ?? null);
  const [mode, setMode] = useState('push');
  const [chosenToDate, setChosenToDate] = useState(null);
  const toDate = chosenToDate && chosenToDate !== date ? chosenToDate : addCalendarDays(date, 1);
  const query = usePreviewRainDayQuery({ date, crewId, toDate: mode === 'move' ? toDate : null });

  const header = (
    <>
      <FieldRow>
        <DateField label="Rained out" pattern="MMM d" value={date} onChange={setDate} />
        <CrewSelectField nullLabel="All crews" value={crewId} onChange={setCrewId} />
      </FieldRow>
      <Field label="What to do" hint={mode === 'push' ? PUSH_HINT : undefined}>
        <ChipGroup label="What to do" options={MODES} value={mode} onChange={setMode} />
      </Field>
      {mode === 'move' && <DateField label="Move to" value={toDate} onChange={setChosenToDate} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title="Rain day" onBack={navigation.goBack} />
      <MovesReview query={query} header={header} empty={EMPTY} verb="Move" pastVerb="Moved" />
    </Screen>
  );
}
