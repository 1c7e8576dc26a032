import { FormTextField } from '../../../design-system';

export function AddressField(props) {
  return (
    <FormTextField
      name="address"
      label="Address"
      placeholder="Street, city and state"
      autoComplete="street-address"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
