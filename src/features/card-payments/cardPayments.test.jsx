import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../dev/inMemoryAccounts';
import { createPage, INVOICE } from '../../../dev/testing/billingFixtures';
import { PORTAL_INVOICE } from '../../../dev/testing/portalRecords';
import { flushUpdates, renderScreen } from '../../../dev/testing/renderApp';
import { InvoiceDetailScreen } from '../invoices/screens/InvoiceDetailScreen';
import { PortalInvoiceScreen } from '../portal/screens/PortalInvoiceScreen';
import { CONFIRMATION_POLL_INTERVAL_MS } from './hooks/useCardPayment';
import { CardAccountScreen } from './screens/CardAccountScreen';

const CHECKOUT_URL = 'https://checkout.example/1';
const REFRESH_ROUTE = 'POST /portal/invoices/:id/checkouts/refresh';
const CARD_PAYMENT = {
  id: 'payment-1',
  kind: 'payment',
  method: 'card',
  amount: 20_000,
  refunded: 0,
  refundable: 20_000,
  hasReceipt: true,
  at: '2026-11-02T18:00:00Z',
};

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

describe('paying in the portal', () => {
  async function renderPortalInvoice({ isAvailable = true, checkout = null, startCheckout } = {}) {
    const rendered = await renderScreen(PortalInvoiceScreen, {
      role: 'client',
      params: { invoiceId: PORTAL_INVOICE.id },
      routes: {
        'GET /portal/invoices/:id': PORTAL_INVOICE,
        'GET /portal/invoices/:id/card-payment': { isAvailable, checkout },
        'POST /portal/invoices/:id/checkouts': startCheckout ?? {
          status: 'open',
          url: CHECKOUT_URL,
        },
        [REFRESH_ROUTE]: {},
      },
    });
    await screen.findByText('Deposit due now');
    await flushUpdates();
    return rendered;
  }

  it('offers no card payment until the company has connected an account', async () => {
    await renderPortalInvoice({ isAvailable: false });

    expect(screen.queryByRole('button', { name: 'Pay by card' })).toBeNull();
  });

  it("opens the processor's page for the deposit", async () => {
    const { adapters, server } = await renderPortalInvoice();

    await pressButton('Pay by card');
    await pressButton('Continue to payment');

    const [request] = server.getRequests('POST /portal/invoices/:id/checkouts');
    expect(request.body).toEqual({ amount: 25_680 });
    expect(adapters.browser.openPage).toHaveBeenCalledWith(CHECKOUT_URL);
  });

  it('shows why a checkout could not start', async () => {
    const message = "The card processor isn't responding.";
    await renderPortalInvoice({
      startCheckout: () => {
        throw new HttpError(503, message);
      },
    });

    await pressButton('Pay by card');
    await pressButton('Continue to payment');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("shows the processor's reason for a decline", async () => {
    await renderPortalInvoice({
      checkout: { status: 'open', amount: 100, failureReason: 'Your card has expired.' },
    });

    expect(screen.getByText(/Your card has expired\./)).toBeOnTheScreen();
  });

  it('offers no second payment while one awaits confirmation', async () => {
    await renderPortalInvoice({ checkout: { status: 'processing', amount: 100 } });

    expect(screen.queryByRole('button', { name: 'Pay by card' })).toBeNull();
  });

  it('keeps asking about a payment that awaits confirmation', async () => {
    const { server } = await renderPortalInvoice({
      checkout: { status: 'processing', amount: 100 },
    });
    const initialCount = server.getRequests(REFRESH_ROUTE).length;

    await flushUpdates(CONFIRMATION_POLL_INTERVAL_MS);

    expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(initialCount + 1);
  });
});

describe('card payments on the staff invoice', () => {
  function renderOverpaidInvoice(role) {
    return renderScreen(InvoiceDetailScreen, {
      role,
      params: { invoiceId: INVOICE.id },
      routes: {
        'GET /invoices/:id': {
          ...INVOICE,
          status: 'paid',
          paid: 55_000,
          balance: 0,
          overpaid: 5000,
        },
        'GET /invoices/:id/payments': createPage([CARD_PAYMENT]),
        'GET /invoices/:id/card-attempts': createPage([]),
        'POST /payments/:id/refund': {},
      },
    });
  }

  it('refunds only the excess of an overpaid invoice', async () => {
    const { server } = await renderOverpaidInvoice('admin');

    await pressButton('Refund it');
    await pressButton('Refund to card');

    expect(server.getRequests('POST /payments/:id/refund')[0].body.amount).toBe(5000);
  });

  it('tells staff that an admin refunds the excess', async () => {
    await renderOverpaidInvoice('staff');

    expect(await screen.findByText(/An admin can refund it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Refund it' })).toBeNull();
  });
});

describe('CardAccountScreen', () => {
  it('says so when the server has no processor', async () => {
    await renderScreen(CardAccountScreen, {
      routes: { 'GET /card-account': { status: 'unavailable' } },
    });

    expect(await screen.findByText("Card payments aren't set up on this server")).toBeOnTheScreen();
  });

  it('lets only admins connect an account', async () => {
    await renderScreen(CardAccountScreen, {
      role: 'staff',
      routes: { 'GET /card-account': { status: 'not_connected' } },
    });

    await screen.findByText('Let clients pay by card');
    expect(screen.queryByRole('button', { name: 'Connect Stripe' })).toBeNull();
  });
});
