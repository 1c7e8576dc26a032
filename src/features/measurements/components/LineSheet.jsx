import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FormSelectField, FormTextField } from '../../../design-system';
import { calculateLineFeet } from '../footage';
import { formatFeet, formatLength } from '../lengths';
import { lineSchema } from '../schemas';
import { LengthField } from './LengthField';
import { ShapeFormSheet } from './ShapeFormSheet';

export function LineSheet({ shape: line, references, onApply, ...sheetProps }) {
  const form = useForm({
    defaultValues: {
      name: line.name,
      overrideFeet: line.overrideFeet === null ? '' : formatLength(line.overrideFeet),
      referenceId: line.reference.id,
    },
    resolver: yupResolver(lineSchema),
  });
  const tracedFeet = calculateLineFeet({ points: line.points }, line.reference);

  function applyValues({ referenceId, ...values }) {
    // An unchanged choice is not stored, so that the line keeps following the default reference.
    onApply(referenceId === line.reference.id ? values : { ...values, referenceId });
  }

  return (
    <ShapeFormSheet
      {...sheetProps}
      form={form}
      title={line.title}
      subtitle={tracedFeet === null ? undefined : `${formatFeet(tracedFeet)} on the photo`}
      onApply={applyValues}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Garage gable"
        optional
      />
      <LengthField
        control={form.control}
        name="overrideFeet"
        label="True length"
        hint="Replaces the length from the photo."
        optional
      />
      {references.length > 1 && (
        <FormSelectField
          control={form.control}
          name="referenceId"
          label="Scale"
          hint="Choose the one on the same wall as this line."
          options={references.map(({ id, title, label }) => ({
            value: id,
            label: `${title} (${label})`,
          }))}
        />
      )}
    </ShapeFormSheet>
  );
}
