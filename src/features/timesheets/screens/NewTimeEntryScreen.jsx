import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useAddTimesheetEntryMutation } from '../../../api/api';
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
import { ROUTES } from '../../../navigation/routeNames';
import { ClockTimeFields } from '../components/ClockTimeFields';
import { PersonField, WorkedJobField } from '../components/newEntryFields';
import { buildNewEntry, createEntryValues, newEntrySchema } from '../newEntryForm';

export function NewTimeEntryScreen({ navigation, route }) {
  const [addTimesheetEntry] = useAddTimesheetEntryMutation();
  const form = useForm({
    defaultValues: createEntryValues(route.params.date),
    resolver: yupResolver(newEntrySchema),
  });
  const { control } = form;
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { submit, isSubmitting, submitError } = useSubmit(form, async (values) => {
    const entry = await addTimesheetEntry({ body: buildNewEntry(values) }).unwrap();
    showToast({ tone: 'success', message: 'Hours added' });
    allowLeaving();
    navigation.replace(ROUTES.TimeEntry, { entryId: entry.id });
  });

  return (
    <Screen>
      <ScreenHeader title="Add hours" onBack={navigation.goBack} />
      <FormContent>
        <PersonField control={control} />
        <ClockTimeFields control={control} />
        <WorkedJobField control={control} />
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          hint="Kept with your name in the entry's history."
          maxLength={200}
        />
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Button label="Save hours" loading={isSubmitting} onPress={submit} />
      </StickyFooter>
    </Screen>
  );
}
