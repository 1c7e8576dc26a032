import Archive from 'lucide-react-native/icons/archive';
import Circle from 'lucide-react-native/icons/circle';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { QueryView } from '../../../api/QueryView';
import { useTimeZone } from '../../../app/useProfile';
import {
  ChipGroup,
  EmptyView,
  MenuGroup,
  MenuRow,
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../design-system';
import { addCalendarDays, getToday } from '../../../lib/dates';
import { formatQuantity } from '../../../lib/numbers';
import { useCrewSchedule } from '../../field/hooks/useCrewSchedule';
import { SiteDetailRow } from '../components/SiteDetailRow';
import { useCrewInstallations } from '../hooks/useCrewInstallations';
import { buildLoadList, formatBulbCount, listOpenJobs } from '../loadList';

const DAY_OPTIONS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];

function StopGroup({ title, icon, stops, detailName }) {
  if (stops.length === 0) return null;
  return (
    <MenuGroup title={title}>
      {stops.map(({ job, details }) => (
        <SiteDetailRow
          key={job.id}
          icon={icon}
          label={job.client.name}
          text={details[detailName]}
        />
      ))}
    </MenuGroup>
  );
}

function LoadList({ loadList }) {
  const { lights, clipCount, wreaths, binStops, ladderStops, unmeasuredJobs } = loadList;
  if ([lights, wreaths, binStops, ladderStops, unmeasuredJobs].every(({ length }) => !length)) {
    return (
      <EmptyView
        icon={Truck}
        title="Nothing to load"
        message="Lights, clips and bins for the day's remaining jobs appear here."
      />
    );
  }

  return (
    <>
      {lights.length + wreaths.length > 0 && (
        <MenuGroup title="Materials">
          {lights.map((light) => (
            <MenuRow
              key={light.title}
              icon={Lightbulb}
              tone="warning"
              title={light.title}
              subtitle={formatBulbCount(light)}
              value={`${formatQuantity(light.cutFeet)} ft`}
            />
          ))}
          {wreaths.map(({ diameter, count }) => (
            <MenuRow
              key={diameter}
              icon={Circle}
              tone="success"
              title={`Wreath, ${diameter} in`}
              value={count}
            />
          ))}
          {clipCount > 0 && (
            <MenuRow icon={Paperclip} title="Clips" value={formatQuantity(clipCount)} />
          )}
        </MenuGroup>
      )}
      {unmeasuredJobs.length > 0 && (
        <Notice
          tone="warning"
          title="Not measured, so not counted"
          message={unmeasuredJobs.map(({ client }) => client.name).join(', ')}
        />
      )}
      <StopGroup title="Storage bins" icon={Archive} stops={binStops} detailName="storageBin" />
      <StopGroup title="Ladders" icon={HardHat} stops={ladderStops} detailName="ladderNotes" />
    </>
  );
}

export function LoadListScreen({ navigation }) {
  const timeZone = useTimeZone();
  const [dayOffset, setDayOffset] = useState(0);
  const schedule = useCrewSchedule();
  const query = useCrewInstallations();
  const date = addCalendarDays(getToday(timeZone), dayOffset);
  const jobs = listOpenJobs(schedule.currentData ?? [], date, timeZone);

  return (
    <Screen>
      <ScreenHeader title="Load list" onBack={navigation.goBack}>
        <ChipGroup label="Day" options={DAY_OPTIONS} value={dayOffset} onChange={setDayOffset} />
      </ScreenHeader>
      <QueryView query={query}>
        {(installations) => (
          <ScrollContent
            tabIndex={0}
            onRefresh={() => Promise.all([schedule.refetch(), query.refetch()])}
          >
            <LoadList loadList={buildLoadList(jobs, installations)} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
