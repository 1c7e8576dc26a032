import { useController } from 'react-hook-form';
import { CheckMark, Field, MenuGroup, MenuRow } from '../../../design-system';
import { toggleItem } from '../../../lib/arrays';
import { CrewTile } from '../../crews/components/CrewMarks';
import { formatWorkHours } from '../../crews/crewSummary';

export function CrewChecklist({ control, name, crews }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label="Crews" error={fieldState.error?.message}>
      <MenuGroup>
        {crews.map((crew) => (
          <MenuRow
            key={crew.id}
            role="checkbox"
            aria-checked={field.value.includes(crew.id)}
            title={crew.name}
            subtitle={formatWorkHours(crew)}
            leading={<CrewTile crew={crew} />}
            trailing={<CheckMark isChecked={field.value.includes(crew.id)} />}
            onPress={() => field.onChange(toggleItem(field.value, crew.id))}
          />
        ))}
      </MenuGroup>
    </Field>
  );
}
