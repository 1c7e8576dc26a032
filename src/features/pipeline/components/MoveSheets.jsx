import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { ChipGroup, FormTextField, IconTile, OptionSheet } from '../../../design-system';
import { QuickAddSheet } from '../../clients/components/QuickAddSheet';
import { lostReasonSchema } from '../schemas';
import { STAGES } from '../stages';

const STAGE_OPTIONS = STAGES.map(({ value, label, icon, tone }) => ({
  value,
  label,
  leading: <IconTile icon={icon} tone={tone} />,
}));

const COMMON_REASONS = ['Price', 'No response', 'Chose another company', 'Not this year'].map(
  (reason) => ({ value: reason, label: reason }),
);

function LostReasonFields({ form }) {
  const lostReason = useWatch({ control: form.control, name: 'lostReason' });
  return (
    <>
      <ChipGroup
        label="Common reasons"
        options={COMMON_REASONS}
        value={lostReason}
        onChange={(reason) => form.setValue('lostReason', reason, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="lostReason"
        label="Reason"
        placeholder="Choose one above or type your own"
        maxLength={300}
      />
    </>
  );
}

/** The "Move to" sheet and the lost reason sheet. Takes `sheetProps` from `useStageMove`. */
export function MoveSheets({ openSheet, opportunity, onClose, onSelectStage, onSaveLost }) {
  const form = useForm({
    defaultValues: { lostReason: '' },
    resolver: yupResolver(lostReasonSchema),
  });

  return (
    <>
      <OptionSheet
        isOpen={openSheet === 'stage'}
        onClose={onClose}
        title="Move to"
        subtitle={opportunity?.client.name}
        options={STAGE_OPTIONS}
        value={opportunity?.stage}
        onSelect={onSelectStage}
      />
      <QuickAddSheet
        isOpen={openSheet === 'lostReason'}
        onClose={onClose}
        title="Why was it lost?"
        subtitle={opportunity?.client.name}
        form={form}
        submitLabel="Mark as lost"
        onSave={onSaveLost}
      >
        <LostReasonFields form={form} />
      </QuickAddSheet>
    </>
  );
}
