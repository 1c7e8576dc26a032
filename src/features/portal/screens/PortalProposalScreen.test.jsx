import { act, screen, userEvent, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createNetworkError, HttpError } from '../../../../dev/inMemoryAccounts';
import { PORTAL_INVOICE, PORTAL_PROPOSAL } from '../../../../dev/testing/portalRecords';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { PortalProposalScreen } from './PortalProposalScreen';
import { ProposalPreviewScreen } from './ProposalPreviewScreen';

const GET_ROUTE = 'GET /portal/estimates/:id';
const APPROVE_ROUTE = 'POST /portal/estimates/:id/approve';
const VIEW_ROUTE = 'POST /portal/estimates/:id/view';
const APPROVED_FIELDS = {
  status: 'approved',
  signature: { name: 'Dana Whitfield', image: { url: '/media/1' }, at: '2026-10-20T15:00:00Z' },
};
const params = { estimateId: PORTAL_PROPOSAL.id };

function renderProposal(fields, routes) {
  const proposal = { ...PORTAL_PROPOSAL, ...fields };
  return renderScreen(PortalProposalScreen, {
    role: 'client',
    params,
    routes: { [GET_ROUTE]: proposal, [VIEW_ROUTE]: {}, [APPROVE_ROUTE]: proposal, ...routes },
  });
}

async function pressLabel(label) {
  await userEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

async function enterName() {
  await userEvent.paste(screen.getByLabelText('Full name'), 'Dana Whitfield');
}

async function drawSignature() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('signature-pan'), [
      { x: 10, y: 10 },
      { x: 10, y: 10 },
      { x: 60, y: 40 },
    ]),
  );
  await flushUpdates();
}

function getApprovals(server) {
  return server.getRequests(APPROVE_ROUTE).map(({ body }) => body);
}

describe('an unsigned proposal', () => {
  it('reports itself as viewed once', async () => {
    const { server } = await renderProposal({ status: 'sent' });
    await flushUpdates();

    expect(server.getRequests(VIEW_ROUTE)).toHaveLength(1);
  });

  it('adds a selected extra and its tax to the total', async () => {
    await renderProposal();

    await pressLabel('Lit wreath, $100.00');

    expect(within(screen.getByLabelText('Totals')).getByText('$620.60')).toBeOnTheScreen();
  });

  it('sends the revision, the extras and the drawn strokes', async () => {
    const { server } = await renderProposal();
    await pressLabel('Lit wreath, $100.00');
    await enterName();
    await drawSignature();

    await pressLabel('Approve and sign');

    expect(getApprovals(server)).toEqual([
      {
        revision: 1,
        selectedItemIndexes: [1],
        signature: {
          name: 'Dana Whitfield',
          strokes: [
            [
              [10, 10],
              [60, 40],
            ],
          ],
        },
      },
    ]);
  });

  it('sends no strokes after a switch to a typed signature', async () => {
    const { server } = await renderProposal();
    await drawSignature();
    await userEvent.press(screen.getByText('Type'));
    await enterName();

    await pressLabel('Approve and sign');

    expect(getApprovals(server)[0].signature.strokes).toEqual([]);
  });

  it('refuses a cleared signature', async () => {
    const { server } = await renderProposal();
    await enterName();
    await drawSignature();
    await pressLabel('Clear signature');

    await pressLabel('Approve and sign');

    expect(screen.getByText('Draw your signature, or choose Type')).toBeOnTheScreen();
    expect(getApprovals(server)).toEqual([]);
  });

  it('keeps the signature when the approval fails offline', async () => {
    await renderProposal(
      {},
      {
        [APPROVE_ROUTE]: () => {
          throw createNetworkError();
        },
      },
    );
    await enterName();
    await drawSignature();

    await pressLabel('Approve and sign');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Clear signature')).toBeOnTheScreen();
  });

  async function signStaleRevision(revisedFields) {
    const { server } = await renderProposal();
    await pressLabel('Lit wreath, $100.00');
    await enterName();
    await drawSignature();
    server.addRoutes({
      [GET_ROUTE]: { ...PORTAL_PROPOSAL, revision: 2, ...revisedFields },
      [APPROVE_ROUTE]: () => {
        throw new HttpError(409, 'Stale revision');
      },
    });
    await pressLabel('Approve and sign');
    await screen.findByText('This proposal was just updated');
  }

  it('discards the drawing of a stale revision', async () => {
    await signStaleRevision();

    expect(screen.queryByLabelText('Clear signature')).toBeNull();
  });

  it('keeps a chosen extra that the new revision leaves unchanged', async () => {
    await signStaleRevision();

    expect(screen.getByLabelText('Lit wreath, $100.00')).toBeChecked();
  });

  it('clears a chosen extra that the new revision reprices', async () => {
    const [lights, wreath] = PORTAL_PROPOSAL.items;

    await signStaleRevision({ items: [lights, { ...wreath, unitPrice: 12_000 }] });

    expect(screen.getByLabelText(/^Lit wreath/)).not.toBeChecked();
  });
});

describe('an approved proposal', () => {
  it('opens the deposit invoice', async () => {
    const { getCurrentRoute } = await renderProposal(APPROVED_FIELDS, {
      'POST /portal/estimates/:id/invoice': PORTAL_INVOICE,
    });

    await pressLabel('Pay deposit');

    expect(getCurrentRoute()).toMatchObject({
      name: 'PortalInvoice',
      params: { invoiceId: PORTAL_INVOICE.id },
    });
  });

  it('offers the invoice once the deposit is paid', async () => {
    await renderProposal({
      ...APPROVED_FIELDS,
      invoice: { ...PORTAL_INVOICE, isDepositOutstanding: false },
    });

    expect(screen.getByLabelText('View invoice')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Pay deposit')).toBeNull();
  });

  it('leads to its replacement when superseded', async () => {
    const { getCurrentRoute } = await renderProposal({
      ...APPROVED_FIELDS,
      supersededByEstimateId: 'estimate-2',
    });

    await userEvent.press(screen.getByText('See the current proposal'));

    expect(getCurrentRoute().params).toEqual({ estimateId: 'estimate-2' });
  });
});

it('says when the early-booking discount of a renewal ended', async () => {
  await renderProposal({ isRenewal: true, season: 2020, discountDeadline: '2020-09-30' });

  expect(
    await screen.findByText('The early-booking discount ended on September 30'),
  ).toBeOnTheScreen();
});

it('sends no mutation from the staff preview', async () => {
  const { server } = await renderScreen(ProposalPreviewScreen, {
    params,
    routes: { 'GET /estimates/:id/proposal': { ...PORTAL_PROPOSAL, status: 'sent' } },
  });

  expect(screen.getByText('Preview')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Approve and sign')).toBeNull();
  expect(server.getRequests(VIEW_ROUTE)).toEqual([]);
});
