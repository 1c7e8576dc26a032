import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { createNetworkError, HttpError } from '../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../dev/testing/renderApp';
import { useCreateClientMutation } from '../api/api';
import { Button, FormTextField } from '../design-system';
import { SubmitErrorNotice } from './SubmitErrorNotice';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useSubmit } from './useSubmit';

function NameForm({ navigation }) {
  const [createClient] = useCreateClientMutation();
  const form = useForm({ defaultValues: { name: '' } });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { submit, submitError } = useSubmit(form, async (body) => {
    await createClient({ body }).unwrap();
    allowLeaving();
    navigation.goBack();
  });

  return (
    <>
      <SubmitErrorNotice error={submitError} onRetry={submit} />
      <FormTextField control={form.control} name="name" label="Name" onSubmitEditing={submit} />
      <Button label="Save" onPress={submit} />
      <Button label="Back" onPress={navigation.goBack} />
    </>
  );
}

async function renderEditedForm(createClient = {}) {
  const context = await renderScreen(NameForm, { routes: { 'POST /clients': createClient } });
  await userEvent.paste(screen.getByLabelText('Name'), 'Mia Chen');
  return context;
}

async function pressButton(label) {
  await userEvent.press(screen.getByRole('button', { name: label }));
  await flushUpdates();
}

function createRefusal(message, fields) {
  return jest.fn().mockRejectedValue(new HttpError(422, message, { fields }));
}

describe('useSubmit', () => {
  it("shows a server's field error on that field", async () => {
    await renderEditedForm(createRefusal('Name: Too long', { name: 'Too long' }));

    await pressButton('Save');

    expect(screen.getByHintText('Too long')).toBe(screen.getByLabelText('Name'));
  });

  it("shows the server's message for a field that the form lacks", async () => {
    await renderEditedForm(createRefusal('Status: Unknown', { status: 'Unknown' }));

    await pressButton('Save');

    expect(screen.getByText('Status: Unknown')).toBeOnTheScreen();
  });

  it('resends the kept input with the same idempotency key on Retry', async () => {
    const { server } = await renderEditedForm(
      jest.fn().mockRejectedValueOnce(createNetworkError()),
    );

    await pressButton('Save');
    await pressButton('Retry');

    const [firstRequest, secondRequest] = server.getRequests('POST /clients');
    expect(secondRequest).toEqual(firstRequest);
  });

  it('sends one request for a double submit', async () => {
    const { server } = await renderEditedForm();

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await flushUpdates();

    expect(server.getRequests('POST /clients')).toHaveLength(1);
  });
});

describe('useDiscardConfirmation', () => {
  it.each([
    ['Keep editing', 'Tested'],
    ['Discard', 'Previous'],
  ])('after Back and "%s" shows the route %s', async (choice, expectedRouteName) => {
    const { getCurrentRoute } = await renderEditedForm();

    await pressButton('Back');
    await pressButton(choice);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  it('does not ask after a successful save', async () => {
    const { getCurrentRoute } = await renderEditedForm();

    await pressButton('Save');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});
