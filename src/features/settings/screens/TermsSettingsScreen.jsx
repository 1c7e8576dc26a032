import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../design-system';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { termsSchema } from '../schemas';

export function TermsSettingsScreen() {
  return (
    <CompanyFormPage
      title="Terms"
      schema={termsSchema}
      getDefaultValues={({ terms }) => ({ terms })}
    >
      {(fieldProps) => (
        <FormTextField
          {...fieldProps}
          name="terms"
          label="Proposal terms"
          hint="Clients agree to these when they sign. Proposals you've already sent keep their terms."
          multiline
          inputStyle={styles.input}
        />
      )}
    </CompanyFormPage>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 280 } });
