import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { api, useCreateLeadMutation } from '../../../api/api';
import { FormContent, Screen, ScreenHeader } from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { ClientContactFields } from '../../clients/components/ClientContactFields';
import { SaveFooter } from '../../clients/components/SaveFooter';
import { AddressField } from '../../properties/components/AddressField';
import { DuplicateSheet } from '../components/DuplicateSheet';
import { LeadSourceField } from '../components/LeadSourceField';
import { leadSchema, NEW_LEAD_VALUES } from '../schemas';

export function NewLeadScreen({ navigation }) {
  const [findDuplicates] = api.useLazyFindLeadDuplicatesQuery();
  const [createLead] = useCreateLeadMutation();
  const [duplicates, setDuplicates] = useState([]);
  const form = useForm({ defaultValues: NEW_LEAD_VALUES, resolver: yupResolver(leadSchema) });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const email = useWatch({ control: form.control, name: 'email' });

  // An email address also resolves the error that asks for a phone number or an email address.
  useEffect(() => {
    if (form.getFieldState('phone').invalid) form.trigger('phone');
  }, [email, form]);

  function openLead(opportunityId) {
    setDuplicates([]);
    allowLeaving();
    navigation.replace(ROUTES.OpportunityDetail, { opportunityId });
  }

  async function saveLead(body) {
    const { id } = await createLead({ body }).unwrap();
    openLead(id);
  }

  async function saveUnlessDuplicate(values) {
    const matches = await findDuplicates(values).unwrap();
    if (matches.length > 0) setDuplicates(matches);
    else await saveLead({ ...values, clientId: null });
  }

  const checkedSubmission = useSubmit(form, saveUnlessDuplicate);
  const confirmedSubmission = useSubmit(form, saveLead);

  function saveForClient(clientId) {
    setDuplicates([]);
    form.setValue('clientId', clientId);
    return confirmedSubmission.submit();
  }

  return (
    <Screen>
      <ScreenHeader title="New lead" onBack={navigation.goBack} />
      <FormContent>
        <ClientContactFields form={form} isContactRequired />
        <AddressField control={form.control} optional />
        <LeadSourceField control={form.control} />
      </FormContent>
      <SaveFooter label="Save lead" form={form} submission={checkedSubmission} />
      <DuplicateSheet
        duplicates={duplicates}
        onClose={() => setDuplicates([])}
        onOpenLead={openLead}
        onSave={saveForClient}
      />
    </Screen>
  );
}
