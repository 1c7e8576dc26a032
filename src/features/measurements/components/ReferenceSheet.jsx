import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../design-system';
import { formatOptionalLength } from '../lengths';
import { edgeSchema, rectangleSchema } from '../schemas';
import { LengthField } from './LengthField';
import { ShapeFormSheet } from './ShapeFormSheet';

export function ReferenceSheet({ shape: reference, isOpen, onClose, onApply, onRemove }) {
  const isRectangle = reference.kind === 'area';
  const isNew = !reference.feet;
  const form = useForm({
    defaultValues: {
      name: reference.name ?? '',
      feet: formatOptionalLength(reference.feet),
      ...(isRectangle && { heightFeet: formatOptionalLength(reference.heightFeet) }),
    },
    resolver: yupResolver(isRectangle ? rectangleSchema : edgeSchema),
  });

  return (
    <ShapeFormSheet
      form={form}
      title={isRectangle ? 'Known size' : 'Known length'}
      isOpen={isOpen}
      onClose={onClose}
      onApply={onApply}
      onRemove={isNew ? undefined : onRemove}
    >
      <LengthField control={form.control} name="feet" label={isRectangle ? 'Width' : 'Length'} />
      {isRectangle && <LengthField control={form.control} name="heightFeet" label="Height" />}
      <FormTextField control={form.control} name="name" label="Name" placeholder="Porch" optional />
    </ShapeFormSheet>
  );
}
