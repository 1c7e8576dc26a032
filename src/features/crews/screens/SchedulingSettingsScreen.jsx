import { FormSwitch, FormTextField } from '../../../design-system';
import { CompanyFormPage } from '../../settings/components/CompanyFormPage';
import { schedulingSettingsSchema } from '../schemas';

function getDefaultValues(company) {
  return {
    sendVisitEmails: company.sendVisitEmails,
    installMinutesPerFoot: String(company.installMinutesPerFoot),
    takedownLabourPct: String(company.takedownLabourPct),
  };
}

export function SchedulingSettingsScreen() {
  return (
    <CompanyFormPage
      title="Scheduling"
      schema={schedulingSettingsSchema}
      getDefaultValues={getDefaultValues}
    >
      {(fieldProps) => (
        <>
          <FormSwitch
            control={fieldProps.control}
            disabled={!fieldProps.editable}
            name="sendVisitEmails"
            label="Email clients about visits"
            description="When a visit is booked, moved or cancelled, and the day before."
          />
          <FormTextField
            {...fieldProps}
            name="installMinutesPerFoot"
            label="Install time per foot"
            hint="For one installer. A crew of two takes half as long."
            suffix="min"
            inputMode="decimal"
          />
          <FormTextField
            {...fieldProps}
            name="takedownLabourPct"
            label="Takedown time"
            hint="As a share of the install time."
            suffix="%"
            inputMode="decimal"
          />
        </>
      )}
    </CompanyFormPage>
  );
}
