import { FormSwitch, MenuGroup } from '../../../design-system';
import { CompanyFormPage } from '../../settings/components/CompanyFormPage';
import { schedulingSettingsSchema } from '../schemas';

function getDefaultValues(company) {
  return { sendVisitEmails: company.sendVisitEmails };
}

export function SchedulingSettingsScreen() {
  return (
    <CompanyFormPage
      title="Scheduling"
      schema={schedulingSettingsSchema}
      getDefaultValues={getDefaultValues}
    >
      {(fieldProps) => (
        <MenuGroup>
          <FormSwitch
            inset
            control={fieldProps.control}
            disabled={!fieldProps.editable}
            name="sendVisitEmails"
            label="Email clients about visits"
            description="When a visit is booked, moved or canceled, and the day before."
          />
        </MenuGroup>
      )}
    </CompanyFormPage>
  );
}
