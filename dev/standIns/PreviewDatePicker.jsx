import { useTheme } from '../../src/design-system';

/** Stands in for the phone's date picker with the browser's date input. */
export function PreviewDatePicker({ value, onChange, minimumDate }) {
  const { colors, fonts, isDark, radii } = useTheme();

  function handleChange({ target }) {
    if (target.value && target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value ?? ''}
      min={minimumDate}
      onChange={handleChange}
      style={{
        boxSizing: 'border-box',
        height: 48,
        padding: '0 14px',
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.control,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px "${fonts.regular}"`,
      }}
    />
  );
}
