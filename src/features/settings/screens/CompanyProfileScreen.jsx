import { FormTextField } from '../../../design-system';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { LogoField } from '../components/LogoField';
import { TimeZoneField } from '../components/TimeZoneField';
import { companyProfileSchema } from '../schemas';

function getDefaultValues({ logo, name, phone, email, address, timeZone }) {
  return { logo, name, phone: phone ?? '', email: email ?? '', address, timeZone };
}

function toRequestBody({ logo, ...values }) {
  return { ...values, logoKey: logo?.key ?? null };
}

export function CompanyProfileScreen() {
  return (
    <CompanyFormPage
      title="Company profile"
      schema={companyProfileSchema}
      getDefaultValues={getDefaultValues}
      toRequestBody={toRequestBody}
    >
      {(fieldProps) => (
        <>
          <LogoField {...fieldProps} />
          <FormTextField
            {...fieldProps}
            name="name"
            label="Company name"
            autoCapitalize="words"
            textContentType="organizationName"
          />
          <FormTextField
            {...fieldProps}
            name="phone"
            label="Phone"
            optional
            inputMode="tel"
            autoComplete="tel"
          />
          <FormTextField
            {...fieldProps}
            name="email"
            label="Email"
            optional
            hint="Clients' replies to your emails go here."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            {...fieldProps}
            name="address"
            label="Address"
            optional
            autoComplete="street-address"
            autoCapitalize="words"
          />
          <TimeZoneField {...fieldProps} />
        </>
      )}
    </CompanyFormPage>
  );
}
