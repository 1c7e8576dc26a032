import { FormTextField } from '../../../design-system';

/** With `isContactRequired`, the form needs a phone number or an email address. */
export function ClientContactFields({ form, isContactRequired = false }) {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone"
        optional={!isContactRequired}
        hint={isContactRequired ? 'A phone number or an email is enough.' : undefined}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        optional={!isContactRequired}
        hint="Proposals and invoices are sent here."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
