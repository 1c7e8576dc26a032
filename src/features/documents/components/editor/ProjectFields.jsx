import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { api } from '../../../../api/api';
import { useFullList } from '../../../../api/useFullList';
import { FormSelectField } from '../../../../design-system';
import { formatPercent } from '../../../../lib/numbers';
import { getDefaultTaxRate } from '../../documentForm';
import { FieldRow } from '../FieldRow';

export function ProjectFields({ form, company, projectTypes }) {
  const { control, setValue } = form;
  const [clientId, projectId, projectTypeId] = useWatch({
    control,
    name: ['clientId', 'projectId', 'projectTypeId'],
  });
  const { currentData } = useFullList(
    api.endpoints.listProjects,
    clientId ? { clientId } : skipToken,
  );

  const projectOptions = [
    { value: null, label: projectTypeId && !projectId ? 'New project' : 'None' },
    ...(currentData?.items ?? []).map((project) => ({
      value: project.id,
      label: `Project #${project.number}`,
      description: project.projectType?.name,
      projectTypeId: project.projectTypeId,
    })),
  ];
  const typeOptions = [
    { value: null, label: 'None' },
    ...projectTypes.map((projectType) => ({
      value: projectType.id,
      label: projectType.name,
      description: `${formatPercent(getDefaultTaxRate(company, projectType))} tax`,
    })),
  ];

  function applyProjectType(typeId) {
    if (typeId === projectTypeId) return;
    const projectType = projectTypes.find(({ id }) => id === typeId);
    const taxRate = getDefaultTaxRate(company, projectType);
    setValue('projectTypeId', typeId, { shouldDirty: true });
    setValue('taxRate', String(taxRate), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FieldRow>
      <FormSelectField
        control={control}
        name="projectId"
        label="Project"
        options={projectOptions}
        onChange={(_projectId, option) => applyProjectType(option.projectTypeId ?? null)}
      />
      <FormSelectField
        control={control}
        name="projectTypeId"
        label="Project type"
        options={typeOptions}
        disabled={Boolean(projectId)}
        onChange={applyProjectType}
      />
    </FieldRow>
  );
}
