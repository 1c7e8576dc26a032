import { screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { ExportScreen } from './ExportScreen';

const READY_ARCHIVE = {
  id: 'archive-1',
  status: 'ready',
  createdAt: '2026-11-02T15:00:00Z',
  expiresAt: '2026-11-05T15:00:00Z',
  sizeBytes: 1_240_000_000,
};

beforeEach(() => jest.setSystemTime(new Date('2026-11-02T15:30:00Z')));

function renderExport(archives, options) {
  const routes = {
    'GET /exports/archives': { items: archives },
    'POST /exports/archives/:id/link': { path: '/signed' },
  };
  return renderScreen(ExportScreen, { routes, ...options });
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

it("exports last month's payments by default", async () => {
  const { adapters } = await renderExport([]);

  await pressButton(/^Payments/);

  expect(adapters.pdf.downloadFile.mock.calls[0][0]).toMatchObject({
    url: expect.stringContaining('/exports/payments.csv?fromDate=2026-10-01&toDate=2026-10-31'),
    fileName: 'payments-2026-10-01-to-2026-10-31.csv',
  });
});

it('hides the full export from staff', async () => {
  await renderExport([], { role: 'staff' });

  expect(screen.queryByText('Full export')).toBeNull();
});

it('shares a ready archive as a ZIP file', async () => {
  const { adapters } = await renderExport([READY_ARCHIVE]);

  await pressButton('Save or share');

  expect(adapters.pdf.shareFile.mock.calls[0][0]).toMatchObject({
    fileName: 'eavelight-2026-11-02.zip',
    type: 'application/zip',
  });
});

it('notices a finished archive without a live event', async () => {
  const { server } = await renderExport([{ ...READY_ARCHIVE, status: 'pending' }]);
  server.addRoutes({ 'GET /exports/archives': { items: [READY_ARCHIVE] } });

  await flushUpdates(6000);

  expect(screen.getByText('Your export is ready · 1.2 GB')).toBeOnTheScreen();
});

it('keeps the earlier archive available after a failure', async () => {
  await renderExport([{ id: 'archive-2', status: 'failed', message: 'Disk full' }, READY_ARCHIVE]);

  expect(screen.getByText('Disk full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save or share' })).toBeOnTheScreen();
});
