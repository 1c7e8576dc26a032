import { useGetCompanyQuery, useUpdateCompanyMutation } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { FormSkeleton } from '../../../design-system';
import { SettingsForm } from './SettingsForm';
import { SettingsPage } from './SettingsPage';

/**
 * A screen that edits the company fields that `getDefaultValues(company)` returns.
 * `toRequestBody(values)` is for a form whose values differ from the API's fields.
 */
export function CompanyFormPage({
  title,
  schema,
  getDefaultValues,
  toRequestBody = (values) => values,
  children,
}) {
  const query = useGetCompanyQuery();
  const [updateCompany] = useUpdateCompanyMutation();

  async function saveCompany(values) {
    await updateCompany({ body: toRequestBody(values) }).unwrap();
    return `${title} saved`;
  }

  return (
    <SettingsPage title={title}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(company) => (
          <SettingsForm
            schema={schema}
            defaultValues={{ ...getDefaultValues(company), version: company.version }}
            onSave={saveCompany}
          >
            {children}
          </SettingsForm>
        )}
      </QueryView>
    </SettingsPage>
  );
}
