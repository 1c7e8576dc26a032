import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  useCreateProjectTypeMutation,
  useDeleteProjectTypeMutation,
  useUpdateProjectTypeMutation,
} from '../../../api/api';
import { FormTextField } from '../../../design-system';
import { SettingsForm } from '../components/SettingsForm';
import { SettingsPage } from '../components/SettingsPage';
import { projectTypeSchema } from '../schemas';

function getDefaultValues({ name = '', taxRate, version } = {}) {
  return { name, taxRate: String(taxRate ?? ''), version };
}

export function ProjectTypeFormScreen({ route }) {
  const projectType = route.params?.projectType;
  const [createType] = useCreateProjectTypeMutation();
  const [updateType] = useUpdateProjectTypeMutation();
  const [deleteType] = useDeleteProjectTypeMutation();

  async function saveProjectType(body) {
    await (projectType ? updateType({ id: projectType.id, body }) : createType({ body })).unwrap();
    return 'Project type saved';
  }

  const deleteAction = projectType && {
    label: 'Delete project type',
    icon: Trash2,
    destructive: true,
    confirmation: {
      title: `Delete ${projectType.name}?`,
      message: 'A type can be deleted only while no project uses it.',
    },
    run: () => deleteType({ id: projectType.id }).unwrap(),
    successMessage: 'Project type deleted',
  };

  return (
    <SettingsPage title={projectType ? 'Edit project type' : 'New project type'}>
      <SettingsForm
        schema={projectTypeSchema}
        defaultValues={getDefaultValues(projectType)}
        onSave={saveProjectType}
        action={deleteAction}
      >
        {({ control }) => (
          <>
            <FormTextField
              control={control}
              name="name"
              label="Name"
              autoCapitalize="words"
              autoFocus={!projectType}
            />
            <FormTextField
              control={control}
              name="taxRate"
              label="Tax rate"
              optional
              hint="Leave blank to use your default rate. Enter 0 for no tax."
              placeholder="Default rate"
              suffix="%"
              inputMode="decimal"
            />
          </>
        )}
      </SettingsForm>
    </SettingsPage>
  );
}
