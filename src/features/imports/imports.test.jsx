import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError, HttpError } from '../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../dev/testing/renderApp';
import { getColumnTitle } from './importText';
import { ImportClientsScreen } from './screens/ImportClientsScreen';
import { ImportReviewScreen } from './screens/ImportReviewScreen';

const FILE = { name: 'clients.csv', size: 296, formDataPart: { uri: 'file:///clients.csv' } };
const COUNTS = { new: 2, properties: 2, duplicate: 0, problem: 1, skipped: 0 };
const PREVIEW = {
  id: 'import-1',
  status: 'ready',
  step: 'preview',
  progress: 0,
  fileName: 'clients.csv',
  columns: [{ index: 0, header: 'Name', example: 'Ann Lee', field: 'name' }],
  counts: COUNTS,
};
const PROBLEM = {
  id: 'entry-1',
  rowNumber: 7,
  outcome: 'problem',
  name: 'Bo Diaz',
  message: "Phone: “12” isn't a phone number.",
  draft: null,
};

async function chooseFile(pickSpreadsheet, createImport = PREVIEW) {
  const view = await renderScreen(ImportClientsScreen, {
    routes: { 'POST /imports/clients': createImport },
    adapters: { documents: { pickSpreadsheet } },
  });
  await userEvent.press(screen.getByRole('button', { name: 'Choose file' }));
  await flushUpdates();
  return view;
}

function renderReview(getImport) {
  return renderScreen(ImportReviewScreen, {
    params: { importId: PREVIEW.id },
    routes: {
      'GET /imports/:id': getImport,
      'GET /imports/:id/entries': ({ query }) => ({
        items: query.outcome === 'problem' ? [PROBLEM] : [],
        nextCursor: null,
      }),
      'GET /properties/counts': { needsPin: 0 },
    },
  });
}

describe('choosing a file', () => {
  it('opens the review of the uploaded file', async () => {
    const { getCurrentRoute } = await chooseFile(async () => FILE);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ImportReview',
      params: { importId: PREVIEW.id },
    });
  });

  it('uploads nothing when the user cancels', async () => {
    const { server } = await chooseFile(async () => null);

    expect(server.getRequests('POST /imports/clients')).toEqual([]);
  });

  it("shows the picker's failure", async () => {
    await chooseFile(() => Promise.reject(new Error("That file couldn't be opened.")));

    expect(screen.getByText("That file couldn't be opened.")).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB without sending it', async () => {
    const { server } = await chooseFile(async () => ({ ...FILE, size: 21 * 1024 * 1024 }));

    expect(screen.getByText(/larger than 20 MB/)).toBeOnTheScreen();
    expect(server.getRequests('POST /imports/clients')).toEqual([]);
  });

  it("shows the server's refusal", async () => {
    await chooseFile(
      async () => FILE,
      () => {
        throw new HttpError(422, 'This file has more than 50,000 rows.');
      },
    );

    expect(screen.getByText('This file has more than 50,000 rows.')).toBeOnTheScreen();
  });

  it('retries an offline upload with the same file', async () => {
    const createImport = jest.fn().mockImplementationOnce(() => {
      throw createNetworkError();
    });
    const { getCurrentRoute } = await chooseFile(async () => FILE, createImport);
    createImport.mockReturnValue(PREVIEW);

    await userEvent.press(screen.getByText('Retry'));
    await flushUpdates();

    expect(getCurrentRoute().name).toBe('ImportReview');
  });
});

describe('the review', () => {
  it('shows the row number and cause of a problem', async () => {
    await renderReview(PREVIEW);

    await userEvent.press(await screen.findByRole('radio', { name: /Problems/ }));

    expect(await screen.findByText(PROBLEM.message)).toBeOnTheScreen();
    expect(screen.getByText('Row 7')).toBeOnTheScreen();
  });

  it('offers no import when the file has no new client', async () => {
    await renderReview({ ...PREVIEW, counts: { ...COUNTS, new: 0 } });

    expect(await screen.findByText('This file has no new clients to add.')).toBeOnTheScreen();
  });

  it('shows the progress of the commit', async () => {
    await renderReview({ ...PREVIEW, step: 'commit', status: 'pending', progress: 0.4 });

    expect(await screen.findByText('40%')).toBeOnTheScreen();
  });

  it('shows the result without a live event', async () => {
    const getImport = jest.fn(() => ({ ...PREVIEW, step: 'commit', status: 'pending' }));
    await renderReview(getImport);

    getImport.mockReturnValue({ ...PREVIEW, step: 'commit' });
    await flushUpdates(1000);

    expect(screen.getByText('2 clients added')).toBeOnTheScreen();
  });

  it('offers the import again after a failed commit', async () => {
    const message = 'The import failed, and nothing was added.';
    await renderReview({ ...PREVIEW, step: 'commit', status: 'failed', code: 'failed', message });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 clients' })).toBeEnabled();
  });
});

it.each([
  [0, 'Column A'],
  [26, 'Column AA'],
])('titles the unnamed column at index %i "%s"', (index, expectedTitle) => {
  expect(getColumnTitle({ header: '', index })).toBe(expectedTitle);
});
