import { useController } from 'react-hook-form';
import { ChipGroup, Field, FormTextField } from '../../../design-system';
import { BIN_CONDITIONS, BIN_STATUSES, listOptions } from '../describeBin';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

function FormChipField({ control, name, label, options }) {
  const { field } = useController({ control, name });
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function NumberField(props) {
  return <FormTextField name="number" label="Bin number" {...CODE_INPUT_PROPS} {...props} />;
}

export function StatusField({ control }) {
  const options = listOptions(BIN_STATUSES);
  return <FormChipField control={control} name="status" label="Status" options={options} />;
}

export function DetailFields({ control }) {
  const conditions = listOptions(BIN_CONDITIONS);
  return (
    <>
      <FormTextField control={control} name="shelf" label="Shelf" optional {...CODE_INPUT_PROPS} />
      <FormChipField control={control} name="condition" label="Condition" options={conditions} />
      <FormTextField
        control={control}
        name="contents"
        label="Contents"
        placeholder="Roofline runs, wreaths, timer"
        optional
        multiline
      />
    </>
  );
}
