import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FormSelectField, FormTextField } from '../../../design-system';
import { calculateLineFeet } from '../footage';
import { formatFeet, formatOptionalLength } from '../lengths';
import { lineSchema } from '../schemas';
import { LengthField } from './LengthField';
import { ShapeFormSheet } from './ShapeFormSheet';

/** `renderExtraFields(control)` adds fields above its own, which start at `extraValues`. */
export function LineSheet({
  shape: line,
  references,
  extraValues,
  renderExtraFields,
  onApply,
  ...sheetProps
}) {
  const form = useForm({
    defaultValues: {
      name: line.name,
      overrideFeet: formatOptionalLength(line.overrideFeet),
      referenceId: line.reference?.id,
      ...extraValues,
    },
    resolver: yupResolver(lineSchema),
  });
  const tracedFeet = calculateLineFeet({ points: line.points }, line.reference);

  function applyValues({ referenceId, ...values }) {
    // An unchanged choice is not stored, so that the line keeps following the default reference.
    onApply(referenceId === line.reference?.id ? values : { ...values, referenceId });
  }

  return (
    <ShapeFormSheet
      {...sheetProps}
      form={form}
      title={line.title}
      subtitle={tracedFeet === null ? undefined : `${formatFeet(tracedFeet)} on the photo`}
      onApply={applyValues}
    >
      {renderExtraFields?.(form.control)}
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
