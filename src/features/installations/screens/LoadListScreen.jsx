import { useNavigation } from '@react-navigation/native';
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
  Notice,
  Screen,
  ScreenHeader,
  ScrollContent,
  ScrollListSkeleton,
} from '../../../design-system';
import { addCalendarDays, getToday } from '../../../lib/dates';
import { formatQuantity } from '../../../lib/numbers';
import { ROUTES } from '../../../navigation/routeNames';
import { BinRow } from '../../bins/components/BinRow';
import { useCrewSchedule } from '../../field/hooks/useCrewSchedule';
import { QuantityRow } from '../components/QuantityRow';
import { SiteDetailRow } from '../components/SiteDetailRow';
import { useCrewInstallations } from '../hooks/useCrewInstallations';
import { buildLoadList, formatBulbCount, listOpenJobs } from '../loadList';

const DAY_OPTIONS = [
  { value: 0, label: 'Today' },
  { value: 1, label: 'Tomorrow' },
];

function BinGroup({ bins }) {
  const navigation = useNavigation();
  if (bins.length === 0) return null;
  return (
    <MenuGroup title="Storage bins">
      {bins.map(({ bin, job }) => (
        <BinRow
          key={`${job.id} ${bin.number}`}
          bin={bin}
          subtitle={job.client.name}
          onPress={() => navigation.navigate(ROUTES.JobDetail, { jobId: job.id })}
        />
      ))}
    </MenuGroup>
  );
}

function LadderGroup({ stops }) {
  if (stops.length === 0) return null;
  return (
    <MenuGroup title="Ladders">
      {stops.map(({ job, details }) => (
        <SiteDetailRow
          key={job.id}
          icon={HardHat}
          label={job.client.name}
          text={details.ladderNotes}
        />
      ))}
    </MenuGroup>
  );
}

function LoadList({ loadList }) {
  const { lights, clipCount, wreaths, bins, ladderStops, unmeasuredJobs } = loadList;
  if ([lights, wreaths, bins, ladderStops, unmeasuredJobs].every(({ length }) => !length)) {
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
            <QuantityRow
              key={light.title}
              icon={Lightbulb}
              tone="warning"
              title={light.title}
              subtitle={formatBulbCount(light)}
              quantity={`${formatQuantity(light.cutFeet)} ft`}
            />
          ))}
          {wreaths.map(({ diameter, count }) => (
            <QuantityRow
              key={diameter}
              icon={Circle}
              tone="success"
              title={`Wreath, ${diameter} in`}
              quantity={count}
            />
          ))}
          {clipCount > 0 && (
            <QuantityRow icon={Paperclip} title="Clips" quantity={formatQuantity(clipCount)} />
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
      <BinGroup bins={bins} />
      <LadderGroup stops={ladderStops} />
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
      <QueryView query={query} skeleton={<ScrollListSkeleton />}>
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
