import { useController } from 'react-hook-form';
import { SelectField } from './SelectField';
import { Switch } from './Switch';
import { TextField } from './TextField';

// Each binding passes the controller's ref, which lets react-hook-form focus the first error.

export function FormTextField({ control, name, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** `onChange(value, option)` is optional and runs after the form value is set. */
export function FormSelectField({ control, name, onChange, ...props }) {
  const {
    field: { ref, value, onChange: setValue },
    fieldState,
  } = useController({ control, name });

  function handleChange(nextValue, option) {
    setValue(nextValue);
    onChange?.(nextValue, option);
  }

  return (
    <SelectField
      ref={ref}
      value={value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitch({ control, name, ...props }) {
  const {
    field: { ref, value, onChange },
  } = useController({ control, name });
  return <Switch ref={ref} value={value} onValueChange={onChange} {...props} />;
}
