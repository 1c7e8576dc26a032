import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError } from '../../../../dev/inMemoryAccounts';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { AssistantScreen } from './AssistantScreen';

const SUGGESTION = 'Who owes money?';
const EMPTY_SECTION = { figures: [], clients: [], jobs: [], invoices: [], items: [], choices: [] };

function createAnswer(message, fields) {
  const section = { ...EMPTY_SECTION, summary: `Answer to ${message}`, ...fields };
  return { sections: [section], turn: { message, calls: [], reply: section.summary } };
}

function renderAssistant({ answer = createAnswer, isModelConnected = true } = {}) {
  return renderScreen(AssistantScreen, {
    role: 'staff',
    routes: {
      'GET /assistant': { isModelConnected, suggestions: [SUGGESTION] },
      'POST /assistant': ({ body }) => answer(body.message),
    },
  });
}

async function askQuestion(question) {
  await userEvent.paste(await screen.findByLabelText('Question'), question);
  await userEvent.press(screen.getByRole('button', { name: 'Ask' }));
}

function throwNetworkError() {
  throw createNetworkError();
}

it('sends the earlier turns with a follow-up', async () => {
  const { server } = await renderAssistant();
  await userEvent.press(await screen.findByText(SUGGESTION));
  await screen.findByText(`Answer to ${SUGGESTION}`);

  await askQuestion('Only overdue');

  await screen.findByText('Answer to Only overdue');
  expect(server.getRequests('POST /assistant')[1].body.history).toEqual([
    createAnswer(SUGGESTION).turn,
  ]);
});

it('sends no earlier turns after New chat', async () => {
  const { server } = await renderAssistant();
  await askQuestion('First');
  await screen.findByText('Answer to First');

  await userEvent.press(screen.getByRole('button', { name: 'New chat' }));
  await askQuestion('Second');

  await screen.findByText('Answer to Second');
  expect(server.getRequests('POST /assistant')[1].body.history).toEqual([]);
});

it('says "You\'re offline", and answers the same question on Retry', async () => {
  const answer = jest.fn(createAnswer).mockImplementationOnce(throwNetworkError);
  await renderAssistant({ answer });
  await askQuestion('Find Dana');
  await screen.findByText("You're offline");

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Answer to Find Dana')).toBeOnTheScreen();
});

it('explains that an admin must connect a model', async () => {
  await renderAssistant({ isModelConnected: false });

  expect(await screen.findByText(/an admin must connect a language model/)).toBeOnTheScreen();
});

it('opens the list that an answer links to', async () => {
  const link = { target: 'overdue_invoices' };
  const { getCurrentRoute } = await renderAssistant({
    answer: (message) => createAnswer(message, { link }),
  });
  await askQuestion('Who is late?');

  await userEvent.press(await screen.findByText('Open overdue invoices'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Invoices', params: { status: 'overdue' } });
});

it('opens a report on the dates of the answer', async () => {
  const range = { fromDate: '2026-11-01', toDate: '2026-11-30' };
  const link = { target: 'report', report: 'revenue', ...range };
  const { getCurrentRoute } = await renderAssistant({
    answer: (message) => createAnswer(message, { link }),
  });
  await askQuestion('What did we collect in November?');

  await userEvent.press(await screen.findByText('Open the report'));

  expect(getCurrentRoute().params).toEqual({ reportName: 'revenue', range });
});
