import { FormTextField } from '../../../design-system';

export function ClientContactFields({ form }) {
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
        optional
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        optional
        hint="Proposals and invoices are sent here."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
