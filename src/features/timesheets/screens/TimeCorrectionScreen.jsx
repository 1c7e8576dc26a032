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
import { FormDateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { FormTimeField } from '../../../forms/TimeField';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { buildCorrection, correctionSchema, getCorrectionValues } from '../correctionForm';

const DATE_PATTERN = 'EEE, MMM d';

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
        <FieldRow>
          <FormDateField
            control={control}
            name="clockInDate"
            label="Start day"
            pattern={DATE_PATTERN}
          />
          <FormTimeField control={control} name="clockIn" label="Clock-in" />
        </FieldRow>
        <FieldRow>
          <FormDateField
            control={control}
            name="clockOutDate"
            label="End day"
            pattern={DATE_PATTERN}
          />
          <FormTimeField control={control} name="clockOut" label="Clock-out" />
        </FieldRow>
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
