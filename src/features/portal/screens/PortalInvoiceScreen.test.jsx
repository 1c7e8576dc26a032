import { screen } from '@testing-library/react-native';
import { PORTAL_INVOICE } from '../../../../dev/testing/portalRecords';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { PortalInvoiceScreen } from './PortalInvoiceScreen';
import { PortalLinkScreen } from './PortalLinkScreen';

function renderInvoice(fields) {
  return renderScreen(PortalInvoiceScreen, {
    role: 'client',
    params: { invoiceId: PORTAL_INVOICE.id },
    routes: { 'GET /portal/invoices/:id': { ...PORTAL_INVOICE, ...fields } },
  });
}

it('separates the deposit from the rest of the balance', async () => {
  await renderInvoice({ dueNow: 10_000 });

  expect(screen.getByText('$100.00')).toBeOnTheScreen();
  expect(screen.getByText('$413.60')).toBeOnTheScreen();
});

it('says whom to contact when the company has no payment instructions', async () => {
  await renderInvoice({ paymentInstructions: '' });

  expect(screen.getByText('Contact Northstar Lighting to arrange payment.')).toBeOnTheScreen();
});

it.each([
  ['paid', 'Paid in full'],
  ['void', 'This invoice was canceled'],
])('asks for no payment on a %s invoice', async (status, expectedTitle) => {
  await renderInvoice({ status });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('How to pay')).toBeNull();
});

it('opens from a payment link without a session', async () => {
  await renderScreen(PortalLinkScreen, {
    role: null,
    params: { token: 'link-token' },
    routes: {
      'GET /portal/link': { estimateId: null, invoiceId: PORTAL_INVOICE.id },
      'GET /portal/invoices/:id': PORTAL_INVOICE,
    },
  });

  expect(await screen.findByText(PORTAL_INVOICE.paymentInstructions)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Back')).toBeNull();
});

it.each([
  [null, 'Due after install'],
  ['2099-12-01', 'Balance due'],
])('labels the balance after the deposit for dueDate %s', async (dueDate, expectedLabel) => {
  await renderInvoice({ estimateId: 'estimate-1', isDepositOutstanding: false, dueDate });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
