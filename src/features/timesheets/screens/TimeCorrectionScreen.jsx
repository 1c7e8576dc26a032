import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useCorrectTimeEntryMutation } from '../../../api/api';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  FormContent,
  FormTextField,
  Screen,
  ScreenHeader,
  showToast,
  StickyFooter,
} from '../../../design-system';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ClockTimeFields } from '../components/ClockTimeFields';
import { buildCorrection, correctionSchema, getCorrectionValues } from '../correctionForm';

export function TimeCorrectionScreen({ navigation, route }) {
  const { entry } = route.params;
  const timeZone = useTimeZone();
  const [correctTimeEntry] = useCorrectTimeEntryMutation();
  const form = useForm({
    defaultValues: getCorrectionValues(entry, timeZone),
    resolver: yupResolver(correctionSchema),
  });
  const { control } = form;
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    await correctTimeEntry({
      id: entry.id,
      body: buildCorrection(values, entry, timeZone),
    }).unwrap();
    showToast({ tone: 'success', message: 'Times corrected' });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader title="Correct times" subtitle={entry.user.name} onBack={navigation.goBack} />
      <FormContent>
        <ClockTimeFields control={control} />
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          hint="Kept with your name and the earlier times."
          maxLength={200}
        />
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Button label="Save correction" loading={isSubmitting} onPress={submit} />
      </StickyFooter>
    </Screen>
  );
}
