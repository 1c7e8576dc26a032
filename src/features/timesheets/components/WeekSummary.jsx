import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Card, ChipGroup, EmptyView, FigureRow, MenuGroup, MenuRow } from '../../../design-system';
import { formatDuration } from '../../../lib/timeOfDay';
import { ROUTES } from '../../../navigation/routeNames';
import { JOB_TYPES } from '../../jobs/jobTypes';
import { PersonCard } from './PersonCard';

const GROUPINGS = [
  { value: 'person', label: 'By person' },
  { value: 'job', label: 'By job' },
];

export function WeekSummary({ timesheet: { weekStart, minutes: totalMinutes, people, jobs } }) {
  const navigation = useNavigation();
  const [grouping, setGrouping] = useState('person');

  function openEntries(filter) {
    navigation.navigate(ROUTES.WeekEntries, { weekStart, ...filter });
  }

  if (people.length === 0) {
    return (
      <EmptyView
        icon={Clock}
        title="No hours this week"
        message="Hours appear here as crews clock in and out of their jobs."
      />
    );
  }
  return (
    <>
      <Card padded={false}>
        <FigureRow
          figures={[
            { label: 'Total time', value: formatDuration(totalMinutes) },
            { label: people.length === 1 ? 'Person' : 'People', value: people.length },
            { label: jobs.length === 1 ? 'Job' : 'Jobs', value: jobs.length },
          ]}
        />
      </Card>
      <ChipGroup label="Group" options={GROUPINGS} value={grouping} onChange={setGrouping} />
      {grouping === 'person' ? (
        people.map((person) => (
          <PersonCard
            key={person.user.id}
            person={person}
            onPress={() => openEntries({ title: person.user.name, userId: person.user.id })}
          />
        ))
      ) : (
        <MenuGroup>
          {jobs.map(({ job, minutes }) => (
            <MenuRow
              key={job.id}
              icon={JOB_TYPES[job.type].icon}
              tone={JOB_TYPES[job.type].tone}
              title={job.client.name}
              subtitle={JOB_TYPES[job.type].label}
              value={formatDuration(minutes)}
              emphasized
              onPress={() => openEntries({ title: job.client.name, jobId: job.id })}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}
