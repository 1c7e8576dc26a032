import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { useTimeZone } from '../../../app/useProfile';
import {
  Button,
  ChipGroup,
  Field,
  FormContent,
  FormSkeleton,
  Screen,
  ScreenHeader,
  StickyFooter,
  Text,
} from '../../../design-system';
import { FormDateField } from '../../../forms/DateField';
import { FieldRow } from '../../../forms/FieldRow';
import { SubmitErrorNotice } from '../../../forms/SubmitErrorNotice';
import { useSubmit } from '../../../forms/useSubmit';
import { getToday } from '../../../lib/dates';
import { ROUTES } from '../../../navigation/routeNames';
import { JOB_TYPES } from '../../jobs/jobTypes';
import { CrewsView } from '../../routes/components/CrewsView';
import { CrewChecklist } from '../components/CrewChecklist';
import { useProposePlanMutation } from '../planApi';
import { createPlanFormValues, seasonPlanSchema } from '../schemas';

const JOB_TYPE_OPTIONS = [
  { value: 'install', label: 'Installs', icon: JOB_TYPES.install.icon },
  { value: 'takedown', label: 'Takedowns', icon: JOB_TYPES.takedown.icon },
];

function PlanForm({ crews, jobType, navigation }) {
  const today = getToday(useTimeZone());
  const [proposePlan] = useProposePlanMutation();
  const form = useForm({
    defaultValues: createPlanFormValues({ jobType, crews, today }),
    resolver: yupResolver(seasonPlanSchema),
  });
  const { submit, isSubmitting, submitError } = useSubmit(form, async (body) => {
    const plan = await proposePlan(body).unwrap();
    // The user may have left during the wait.
    if (navigation.isFocused()) navigation.navigate(ROUTES.PlanReview, { planId: plan.id });
  });
  const dateProps = { control: form.control, minimumDate: today, pattern: 'MMM d' };

  return (
    <>
      <FormContent>
        <Text color="textSecondary">
          Get a day, crew and route for every unscheduled job, within working hours and each
          client’s dates. Booked jobs stay where they are.
        </Text>
        <Controller
          control={form.control}
          name="jobType"
          render={({ field: { value, onChange } }) => (
            <Field label="Jobs">
              <ChipGroup
                label="Jobs"
                options={JOB_TYPE_OPTIONS}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        />
        <FieldRow>
          <FormDateField {...dateProps} name="fromDate" label="First day" />
          <FormDateField {...dateProps} name="toDate" label="Last day" />
        </FieldRow>
        <CrewChecklist control={form.control} name="crewIds" crews={crews} />
      </FormContent>
      <StickyFooter>
        <SubmitErrorNotice error={submitError} onRetry={submit} />
        <Text variant="footnote" color="textSecondary" align="center" aria-live="polite">
          {isSubmitting
            ? 'Comparing routes. A full season takes about 15 seconds.'
            : 'Nothing is booked until you confirm.'}
        </Text>
        <Button label="Propose a plan" loading={isSubmitting} onPress={submit} />
      </StickyFooter>
    </>
  );
}

export function PlanSeasonScreen({ navigation, route: { params } }) {
  return (
    <Screen>
      <ScreenHeader title="Plan season" onBack={navigation.goBack} />
      <CrewsView skeleton={<FormSkeleton />}>
        {(crews) => <PlanForm crews={crews} jobType={params?.jobType} navigation={navigation} />}
      </CrewsView>
    </Screen>
  );
}
