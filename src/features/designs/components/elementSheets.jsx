/** The sheets that edit one line, tree or wreath. A null `palette` or `lightType` follows the design. */
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm, useWatch } from 'react-hook-form';
import { ChipGroup, Field, Switch } from '../../../design-system';
import { LengthField } from '../../measurements/components/LengthField';
import { LineSheet } from '../../measurements/components/LineSheet';
import { ShapeFormSheet } from '../../measurements/components/ShapeFormSheet';
import { formatFeet, formatOptionalLength } from '../../measurements/lengths';
import { treeSchema } from '../schemas';
import { estimateTreeSize } from '../treeFootage';
import { LightTypePicker } from './LightTypePicker';
import { PalettePicker } from './PalettePicker';

const WRAP_SPACINGS_INCHES = [3, 4, 6, 12];
const WREATH_DIAMETERS_INCHES = [24, 36, 48, 60];

function LightTypeField({ control, designStyle }) {
  const { field } = useController({ control, name: 'lightType' });
  const palette = useWatch({ control, name: 'palette' }) ?? designStyle;
  return (
    <LightTypePicker
      value={field.value ?? designStyle.lightType}
      palette={palette}
      onChange={field.onChange}
    />
  );
}

function PaletteField({ control, designStyle: { colour, customColours, pattern } }) {
  const { field } = useController({ control, name: 'palette' });

  return (
    <>
      <Switch
        label="Own colors"
        description="Off, it matches the rest of the design."
        value={field.value !== null}
        onValueChange={(isOwn) => field.onChange(isOwn ? { colour, customColours, pattern } : null)}
      />
      {field.value !== null && <PalettePicker palette={field.value} onChange={field.onChange} />}
    </>
  );
}

function InchesField({ control, name, label, choices }) {
  const { field } = useController({ control, name });
  const options = choices.map((value) => ({ value, label: `${value} in` }));

  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function DesignLineSheet({ designStyle, onApply, ...props }) {
  const { lightType = null, palette = null, mount } = props.shape;

  // A roofline that is set to the design's own type goes back to following it.
  function applyValues(values) {
    const isDesignType = mount !== 'ground' && values.lightType === designStyle.lightType;
    onApply(isDesignType ? { ...values, lightType: null } : values);
  }

  return (
    <LineSheet
      {...props}
      onApply={applyValues}
      extraValues={{ lightType, palette }}
      renderExtraFields={(control) => (
        <>
          <LightTypeField control={control} designStyle={designStyle} />
          <PaletteField control={control} designStyle={designStyle} />
        </>
      )}
    />
  );
}

function describeEstimate(feet) {
  return feet ? `About ${formatFeet(feet)} on the photo.` : undefined;
}

export function TreeSheet({ shape: tree, designStyle, isOpen, onClose, onApply, onRemove }) {
  const form = useForm({
    defaultValues: {
      lightType: tree.lightType,
      palette: tree.palette,
      heightFeet: formatOptionalLength(tree.heightFeet),
      circumferenceFeet: formatOptionalLength(tree.circumferenceFeet),
      wrapSpacingInches: tree.wrapSpacingInches,
    },
    resolver: yupResolver(treeSchema),
  });
  const { control } = form;
  const estimate = estimateTreeSize(tree.points, tree.reference);

  return (
    <ShapeFormSheet
      {...{ form, isOpen, onClose, onApply, onRemove }}
      title={tree.title}
      subtitle="Footage is height ÷ wrap spacing × distance around"
    >
      <LightTypeField control={control} designStyle={designStyle} />
      <PaletteField control={control} designStyle={designStyle} />
      <InchesField
        control={control}
        name="wrapSpacingInches"
        label="Wrap spacing"
        choices={WRAP_SPACINGS_INCHES}
      />
      <LengthField
        control={control}
        name="heightFeet"
        label="Height"
        hint={describeEstimate(estimate?.heightFeet)}
        optional
      />
      <LengthField
        control={control}
        name="circumferenceFeet"
        label="Distance around"
        hint={describeEstimate(estimate?.circumferenceFeet)}
        optional
      />
    </ShapeFormSheet>
  );
}

export function WreathSheet({ shape: wreath, designStyle, isOpen, onClose, onApply, onRemove }) {
  const { diameterInches, palette } = wreath;
  const form = useForm({ defaultValues: { diameterInches, palette } });

  return (
    <ShapeFormSheet {...{ form, isOpen, onClose, onApply, onRemove }} title={wreath.title}>
      <InchesField
        control={form.control}
        name="diameterInches"
        label="Size"
        choices={WREATH_DIAMETERS_INCHES}
      />
      <PaletteField control={form.control} designStyle={designStyle} />
    </ShapeFormSheet>
  );
}
