import { FormTextField } from '../../../design-system';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { billingSchema } from '../schemas';

function getDefaultValues(company) {
  return {
    defaultTaxRate: String(company.defaultTaxRate),
    defaultDepositPct: String(company.defaultDepositPct),
    invoiceDueDays: String(company.invoiceDueDays),
    paymentInstructions: company.paymentInstructions,
  };
}

export function BillingSettingsScreen() {
  return (
    <CompanyFormPage
      title="Tax and billing"
      schema={billingSchema}
      getDefaultValues={getDefaultValues}
    >
      {(fieldProps) => (
        <>
          <FormTextField
            {...fieldProps}
            name="defaultTaxRate"
            label="Default tax rate"
            hint="For new estimates and invoices. Existing ones keep their rate."
            suffix="%"
            inputMode="decimal"
          />
          <FormTextField
            {...fieldProps}
            name="defaultDepositPct"
            label="Default deposit"
            hint="Due when a client signs a proposal."
            suffix="%"
            inputMode="decimal"
          />
          <FormTextField
            {...fieldProps}
            name="invoiceDueDays"
            label="Invoices are due in"
            hint="Enter 0 for due on receipt."
            suffix="days"
            inputMode="numeric"
          />
          <FormTextField
            {...fieldProps}
            name="paymentInstructions"
            label="Payment instructions"
            optional
            hint="Clients see this on unpaid invoices."
            placeholder="Make checks payable to…"
            multiline
          />
        </>
      )}
    </CompanyFormPage>
  );
}
