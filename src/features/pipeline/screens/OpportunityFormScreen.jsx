import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  api,
  useGetOpportunityQuery,
  useListEstimatesQuery,
  useUpdateOpportunityMutation,
} from '../../../api/api';
import { useFullList } from '../../../api/useFullList';
import { QueryView } from '../../../api/QueryView';
import {
  FormContent,
  FormSelectField,
  FormSkeleton,
  FormTextField,
  PickerField,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { PropertyPickerSheet } from '../../clients/components/PropertyPickerSheet';
import { SaveFooter } from '../../clients/components/SaveFooter';
import { LeadSourceField } from '../components/LeadSourceField';
import { opportunitySchema, toOpportunityFormValues } from '../schemas';

function OwnerField({ control, currentOwner }) {
  const { data, error, isLoading, refetch } = useFullList(api.endpoints.listUsers);
  const members = data?.items.filter(
    (user) => user.id === currentOwner?.id || (user.active && user.role !== 'crew'),
  );
  const options = members
    ? [
        ...members.map(({ id, name }) => ({ value: id, label: name })),
        { value: null, label: 'No owner' },
      ]
    : [];

  return (
    <FormSelectField
      control={control}
      name="ownerId"
      label="Owner"
      placeholder={currentOwner?.name}
      options={options}
      sheetProps={{ isLoading, error, onRetry: refetch }}
    />
  );
}

function PropertyField({ form, opportunity }) {
  const [isOpen, setIsOpen] = useState(false);
  const [property, setProperty] = useState(opportunity.property);

  function selectProperty(selectedProperty) {
    setProperty(selectedProperty);
    form.setValue('propertyId', selectedProperty.id, { shouldDirty: true });
  }

  return (
    <>
      <PickerField
        label="Property"
        valueLabel={property?.address}
        onPress={() => setIsOpen(true)}
      />
      <PropertyPickerSheet
        clientId={opportunity.clientId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={selectProperty}
      />
    </>
  );
}

function OpportunityForm({ opportunity, navigation }) {
  const [updateOpportunity] = useUpdateOpportunityMutation();
  const estimates = useListEstimatesQuery({ opportunityId: opportunity.id, limit: 1 });
  const hasEstimate = Boolean(estimates.data?.items.length);
  const form = useForm({
    defaultValues: toOpportunityFormValues(opportunity),
    resolver: yupResolver(opportunitySchema),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  const submission = useSubmit(form, async ({ value, ...details }) => {
    const body = hasEstimate ? details : { ...details, value };
    await updateOpportunity({ id: opportunity.id, body }).unwrap();
    showToast({ tone: 'success', message: 'Lead saved' });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <>
      <FormContent>
        <FormTextField
          control={form.control}
          name="value"
          label="Value"
          prefix="$"
          placeholder="0.00"
          inputMode="decimal"
          editable={!hasEstimate}
          hint={
            hasEstimate ? 'Follows the estimate.' : 'Your best guess, until there is an estimate.'
          }
        />
        <PropertyField form={form} opportunity={opportunity} />
        <OwnerField control={form.control} currentOwner={opportunity.owner} />
        <LeadSourceField control={form.control} />
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          optional
          multiline
          placeholder="What they want, budget, best time to call"
          hint="The client never sees these."
        />
      </FormContent>
      <SaveFooter
        label="Save lead"
        form={form}
        submission={submission}
        latestVersion={opportunity.version}
      />
    </>
  );
}

export function OpportunityFormScreen({ navigation, route }) {
  const query = useGetOpportunityQuery({ id: route.params.opportunityId });
  return (
    <Screen>
      <ScreenHeader
        title="Edit lead"
        subtitle={query.currentData?.client.name}
        onBack={navigation.goBack}
      />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(opportunity) => <OpportunityForm opportunity={opportunity} navigation={navigation} />}
      </QueryView>
    </Screen>
  );
}
