import Users from 'lucide-react-native/icons/users';
import { SelectField } from '../../../design-system';
import { formatMemberCount, formatWorkDays } from '../crewSummary';
import { useCrews } from '../useCrews';
import { CrewTile } from './CrewMarks';

/** Returns OptionSheet options. With `nullLabel`, the first one has the value null. */
export function createCrewOptions(crews, nullLabel) {
  const options = crews.map((crew) => ({
    value: crew.id,
    label: crew.name,
    description: `${formatMemberCount(crew)} · ${formatWorkDays(crew.workDays)}`,
    leading: <CrewTile crew={crew} />,
  }));
  return nullLabel ? [{ value: null, label: nullLabel, icon: Users }, ...options] : options;
}

export function CrewSelectField({ nullLabel, error, ...props }) {
  const { crews, isLoading, error: loadError, refetch } = useCrews();
  const hasNoCrews = !isLoading && !loadError && crews.length === 0;
  return (
    <SelectField
      label="Crew"
      placeholder={props.value === null && nullLabel ? nullLabel : 'Choose a crew'}
      options={
        isLoading || (loadError && crews.length === 0) ? [] : createCrewOptions(crews, nullLabel)
      }
      hint={hasNoCrews ? 'An admin can add crews in Settings.' : undefined}
      error={error}
      sheetProps={{ isLoading, error: loadError, onRetry: refetch, emptyMessage: 'No crews yet' }}
      {...props}
    />
  );
}
