import Trash from 'lucide-react-native/icons/trash';
import {
  useCreateCrewMutation,
  useDeleteCrewMutation,
  useUpdateCrewMutation,
} from '../../../api/api';
import { FormTextField } from '../../../design-system';
import { FieldRow } from '../../../forms/FieldRow';
import { FormTimeField } from '../../../forms/TimeField';
import { MapPinField } from '../../properties/components/MapPinField';
import { SettingsForm } from '../../settings/components/SettingsForm';
import { SettingsPage } from '../../settings/components/SettingsPage';
import { ColourField, MembersField, WorkDaysField } from '../components/crewFields';
import { createCrewFormValues, crewSchema, toCrewBody, toCrewFormValues } from '../schemas';
import { useCrews } from '../useCrews';

export function CrewFormScreen({ route }) {
  const crew = route.params?.crew;
  const { crews } = useCrews();
  const [createCrew] = useCreateCrewMutation();
  const [updateCrew] = useUpdateCrewMutation();
  const [deleteCrew] = useDeleteCrewMutation();

  async function saveCrew(values) {
    const body = toCrewBody(values);
    await (crew ? updateCrew({ id: crew.id, body }) : createCrew({ body })).unwrap();
    return `${body.name} saved`;
  }

  const removeAction = crew && {
    label: 'Remove crew',
    icon: Trash,
    destructive: true,
    confirmation: {
      title: `Remove ${crew.name}?`,
      message: 'Its upcoming jobs keep their times and will need another crew.',
    },
    run: () => deleteCrew({ id: crew.id }).unwrap(),
    successMessage: `${crew.name} removed`,
  };

  return (
    <SettingsPage title={crew ? 'Edit crew' : 'New crew'}>
      <SettingsForm
        schema={crewSchema}
        defaultValues={crew ? toCrewFormValues(crew) : createCrewFormValues(crews)}
        submitLabel="Save crew"
        onSave={saveCrew}
        action={removeAction}
      >
        {({ control }, form) => (
          <>
            <FormTextField control={control} name="name" label="Name" placeholder="Truck 1" />
            <ColourField control={control} />
            <MembersField control={control} />
            <WorkDaysField control={control} />
            <FieldRow>
              <FormTimeField control={control} name="workStart" label="Day starts" />
              <FormTimeField control={control} name="workEnd" label="Day ends" />
            </FieldRow>
            <MapPinField
              form={form}
              label="Start location"
              emptyHint="Tap the shop or yard where routes start and end."
            />
          </>
        )}
      </SettingsForm>
    </SettingsPage>
  );
}
