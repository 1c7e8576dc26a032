import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import {
  useCreateClientMutation,
  useGetClientQuery,
  useUpdateClientMutation,
} from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import {
  FormContent,
  FormSkeleton,
  FormTextField,
  Screen,
  ScreenHeader,
  showToast,
} from '../../../design-system';
import { useDiscardConfirmation } from '../../../forms/useDiscardConfirmation';
import { useSubmit } from '../../../forms/useSubmit';
import { ROUTES } from '../../../navigation/routeNames';
import { AddressField } from '../../properties/components/AddressField';
import { ClientContactFields } from '../components/ClientContactFields';
import { SaveFooter } from '../components/SaveFooter';
import { clientSchema, NEW_CLIENT_VALUES, toClientFormValues } from '../schemas';

function ClientForm({ client, navigation }) {
  const [createClient] = useCreateClientMutation();
  const [updateClient] = useUpdateClientMutation();
  const form = useForm({
    defaultValues: client ? toClientFormValues(client) : NEW_CLIENT_VALUES,
    resolver: yupResolver(clientSchema),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);

  async function saveNewClient(body) {
    const { id } = await createClient({ body }).unwrap();
    allowLeaving();
    navigation.replace(ROUTES.ClientDetail, { clientId: id });
  }

  async function saveChanges(body) {
    await updateClient({ id: client.id, body }).unwrap();
    showToast({ tone: 'success', message: 'Client saved' });
    allowLeaving();
    navigation.goBack();
  }

  const submission = useSubmit(form, client ? saveChanges : saveNewClient);

  return (
    <>
      <FormContent>
        <ClientContactFields form={form} />
        {!client && (
          <AddressField control={form.control} optional hint="Becomes their first property." />
        )}
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          optional
          multiline
          placeholder="Gate code, pets, favorite colors"
          hint="The client never sees these."
        />
      </FormContent>
      <SaveFooter
        label="Save client"
        form={form}
        submission={submission}
        latestVersion={client?.version}
      />
    </>
  );
}

export function ClientFormScreen({ navigation, route }) {
  const clientId = route.params?.clientId;
  const query = useGetClientQuery({ id: clientId }, { skip: !clientId });

  return (
    <Screen>
      <ScreenHeader title={clientId ? 'Edit client' : 'New client'} onBack={navigation.goBack} />
      {clientId ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {(client) => <ClientForm client={client} navigation={navigation} />}
        </QueryView>
      ) : (
        <ClientForm navigation={navigation} />
      )}
    </Screen>
  );
}
