import { openMoreRow } from './support/controls';
import { expect, test } from './support/fixtures';

async function openClient(page, name) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name }).click();
}

/** Playwright's touchscreen can only tap, so this sends touch events through DevTools. */
async function swipeLeft(locator) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const y = box.y + box.height / 2;

  for (let offset = 0; offset <= 200; offset += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + 250 - offset, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function createInvoicedClient(api, name) {
  const client = await api.post('/clients', { name });
  const items = [{ description: 'C9 roofline lights', qty: 100, unitPrice: 500 }];
  await api.post('/invoices', { clientId: client.id, items });
}

test('acceptance check 1: a new company adds its first client', async ({ api, openApp, page }) => {
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(
    page.getByText('No clients yet. Add your first client.', { exact: true }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Add client', exact: true }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sample Homeowner');
  await page.getByRole('button', { name: 'Save client' }).click();
  await expect(page.getByRole('heading', { name: 'Sample Homeowner' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('radio', { name: 'Active', exact: true })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Sample Homeowner' })).toBeVisible();
});

test('swiping a row with a mouse shows its actions without opening it', async ({
  api,
  openApp,
  page,
}) => {
  await api.post('/clients', { name: 'Dana Whitfield', phone: '(555) 010-0199' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  const row = page.getByRole('button', { name: 'Dana Whitfield' });
  await row.hover();
  const { x, y } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + 10, y + 30, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Call', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Dana Whitfield' })).toBeHidden();
});

test('acceptance check 9: an inactive client leaves the Active list and the picker', async ({
  api,
  openApp,
  page,
}) => {
  await createInvoicedClient(api, 'Walter Brandt');
  await api.post('/clients', { name: 'Dana Whitfield' });
  await openApp(api);
  await openClient(page, 'Walter Brandt');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Mark Inactive' }).click();
  await expect(page.getByText('Marked Inactive')).toBeVisible();
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(page.getByRole('button', { name: 'Invoice #' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Dana Whitfield' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Walter Brandt' })).toBeHidden();
  await page.getByRole('radio', { name: 'Inactive' }).click();
  await expect(page.getByRole('button', { name: 'Walter Brandt' })).toBeVisible();

  await openMoreRow(page, 'Estimates');
  await page.getByRole('button', { name: 'New estimate' }).first().click();
  await page.getByRole('button', { name: 'Choose a client' }).click();
  const picker = page.getByRole('dialog', { name: 'Choose a client' });
  await expect(picker.getByText('Dana Whitfield')).toBeVisible();
  await expect(picker.getByText('Walter Brandt')).toBeHidden();
});

test('offers Inactive when an invoice blocks deleting a client', async ({ api, openApp, page }) => {
  await createInvoicedClient(api, 'Walter Brandt');
  await openApp(api);
  await openClient(page, 'Walter Brandt');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete client' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText("Walter Brandt has invoices and can't be deleted.")).toBeVisible();
  await page.getByRole('button', { name: 'Mark Inactive' }).click();

  await expect.poll(() => api.get('/clients/counts')).toEqual({ active: 0, inactive: 1 });
});

test('reveals Call and Text when a client is swiped', async ({ api, openApp, page }) => {
  await api.post('/clients', { name: 'Dana Whitfield', phone: '(555) 010-0199' });
  await openApp(api);
  await page.getByRole('tab', { name: 'Clients' }).click();
  const row = page.getByRole('button', { name: 'Dana Whitfield' });

  await swipeLeft(row);

  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Text' })).toBeVisible();
  await expect(row).toBeVisible();
});
