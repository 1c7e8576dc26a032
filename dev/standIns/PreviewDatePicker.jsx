/** Stands in for the phone's date picker with the browser's date input. */
export function PreviewDatePicker({ value, onChange, minimumDate }) {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value ?? ''}
      min={minimumDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}
