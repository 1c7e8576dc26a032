import { screen, userEvent } from '@testing-library/react-native';
import { TEST_USERS } from '../../../../dev/inMemoryAccounts';
import { createCrewItem, createTimeEntry, NO_WORK } from '../../../../dev/testing/crewRecords';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { JobFollowUp } from './JobFollowUp';
import { JobWork } from './JobWork';

const DONE_TIME = '2026-11-02T17:00:00Z';
const COMPLETION = { user: TEST_USERS.crew, recordedAt: DONE_TIME, createdAt: DONE_TIME };
const UNPINNED_JOB = { property: { id: 'property-1', address: '12 Elm St', lat: null, lng: null } };
const LOCATED_WORK = { timeEntries: [createTimeEntry({ lat: 41.88, lng: -87.63 })] };

function createPhoto(id) {
  return { id, sharedAt: null, media: { key: `key-${id}`, url: '/full', thumbnailUrl: '/small' } };
}

function renderWork({ job: jobFields, work, messages = [], role = 'staff', routes } = {}) {
  const { job } = createCrewItem({ status: 'done', ...jobFields });
  const sections = (
    <>
      <JobFollowUp job={job} />
      <JobWork job={job} />
    </>
  );
  return renderScreen(() => sections, {
    role,
    routes: {
      'GET /jobs/:id/work': { ...NO_WORK, completions: [COMPLETION], ...work },
      'GET /invoices': {
        items: [{ id: 'invoice-1', number: 7, status: 'partial', balance: 25680 }],
      },
      'GET /messages': { items: messages },
      'GET /company': { reviewUrl: 'https://reviews.example' },
      'POST /messages': {},
      'PUT /jobs/:id/shared-photos': {},
      ...routes,
    },
  });
}

async function press(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates(1000);
}

it('sends the balance request with the unpaid invoice', async () => {
  const { server } = await renderWork();
  await press('button', /\$256\.80 left on invoice #7/);

  await press('button', 'Send');

  expect(server.getRequests('POST /messages')[0].body.attachments).toEqual([
    { type: 'payment_request', refId: 'invoice-1' },
  ]);
});

it('bills the signed estimate of a job without an invoice', async () => {
  const estimate = { id: 'estimate-1', number: 3, status: 'approved', total: 51360 };
  const { server } = await renderWork({
    job: { opportunityId: 'opportunity-1' },
    routes: {
      'GET /invoices': { items: [] },
      'GET /estimates': { items: [estimate] },
      'POST /estimates/estimate-1/invoice': {},
    },
  });
  await flushUpdates();

  await press('button', /Create the invoice/);

  expect(server.getRequests('POST /estimates/estimate-1/invoice')).toHaveLength(1);
});

it('opens a new invoice for a job without an estimate', async () => {
  const { getCurrentRoute } = await renderWork({
    job: { id: 'job-1' },
    routes: { 'GET /invoices': { items: [] } },
  });

  await press('button', /Create the invoice/);

  expect(getCurrentRoute()).toMatchObject({ name: 'InvoiceEditor', params: { jobId: 'job-1' } });
});

it('shares and sends only the included photos', async () => {
  const { server } = await renderWork({ work: { photos: [createPhoto('a'), createPhoto('b')] } });
  await press('button', /Send the photos/);
  await press('checkbox', 'Photo 1');

  await press('button', 'Send 1 photo');

  expect(server.getRequests('PUT .*')[0].body).toEqual({ sharedPhotoIds: ['b'] });
  expect(server.getRequests('POST /messages')[0].body.attachments).toEqual([
    { type: 'photo', refId: 'key-b' },
  ]);
});

it('marks only what was sent after the job was done', async () => {
  const messages = [
    { sentAt: '2026-11-02T18:00:00Z', attachments: [{ type: 'review_link' }] },
    { sentAt: '2026-10-20T18:00:00Z', attachments: [{ type: 'payment_request' }] },
  ];
  await renderWork({ messages });

  expect(screen.getByRole('button', { name: /review link/ })).toHaveTextContent(/Sent$/);
  expect(screen.getByRole('button', { name: /balance request/ })).not.toHaveTextContent(/Sent$/);
});

it('does not count the posting of a new invoice as a balance request', async () => {
  const attachments = [{ type: 'payment_request' }];

  await renderWork({ messages: [{ sentAt: '2026-11-02T18:00:00Z', body: '', attachments }] });

  expect(screen.getByRole('button', { name: /balance request/ })).not.toHaveTextContent(/Sent$/);
});

it('flags work on a cancelled job', async () => {
  const completions = [{ ...COMPLETION, jobChange: 'cancelled' }];
  await renderWork({ job: { status: 'cancelled' }, work: { completions } });
  expect(screen.getByText('Work came in after this job was cancelled')).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['staff', 0],
])('offers the role %s %i proposed pins', async (role, expectedCount) => {
  await renderWork({ role, job: UNPINNED_JOB, work: LOCATED_WORK });
  expect(screen.queryAllByText('Proposed map pin')).toHaveLength(expectedCount);
});
