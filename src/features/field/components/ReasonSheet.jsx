import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, createThemedStyles, FormTextField, Notice } from '../../../design-system';
import { QuickAddSheet } from '../../clients/components/QuickAddSheet';
import { reasonSchema } from '../schemas';

/** Asks why a clock-in is unverified. `problem` is `{ title, message, suggestions }` or null. */
export function ReasonSheet({ problem, noticeAction, submitLabel, onSubmit, onClose }) {
  const styles = useStyles();
  const form = useForm({ defaultValues: { reason: '' }, resolver: yupResolver(reasonSchema) });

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
      <FormTextField control={form.control} name="reason" label="Reason" />
      <View style={styles.suggestions}>
        {problem?.suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
          />
        ))}
      </View>
    </QuickAddSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
