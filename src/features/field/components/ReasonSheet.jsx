import { yupResolver } from '@hookform/resolvers/yup';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useForm, useWatch } from 'react-hook-form';
import { FormTextField, MenuGroup, MenuRow, Notice, useTheme } from '../../../design-system';
import { QuickAddSheet } from '../../clients/components/QuickAddSheet';
import { reasonSchema } from '../schemas';

function SuggestionRow({ isSelected, ...props }) {
  const { colors } = useTheme();
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <MenuRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={<Icon size={24} color={isSelected ? colors.primary : colors.textTertiary} />}
    />
  );
}

/** Asks why a clock-in is unverified. `problem` is `{ title, message, suggestions }` or null. */
export function ReasonSheet({ problem, noticeAction, submitLabel, onSubmit, onClose }) {
  const form = useForm({ defaultValues: { reason: '' }, resolver: yupResolver(reasonSchema) });
  const currentReason = useWatch({ control: form.control, name: 'reason' });
  const suggestions = problem?.suggestions ?? [];

  return (
    <QuickAddSheet
      form={form}
      title={problem?.title}
      submitLabel={submitLabel}
      submitSize="large"
      isOpen={Boolean(problem)}
      onSave={({ reason }) => onSubmit(reason)}
      onClose={onClose}
    >
      <Notice tone="warning" message={problem?.message} action={noticeAction} />
      {suggestions.length > 0 && (
        <MenuGroup>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion}
              title={suggestion}
              isSelected={suggestion === currentReason}
              onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
            />
          ))}
        </MenuGroup>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder={suggestions.length > 0 ? 'Or type your own' : undefined}
      />
    </QuickAddSheet>
  );
}
