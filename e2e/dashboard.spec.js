import { expect, test } from './support/fixtures';
import {
  createApprovedEstimate,
  createPartlyPaidInvoice,
  createSentEstimate,
} from './support/sales';

/** Opens the list behind a figure, checks its rows in order, and returns to the dashboard. */
async function expectList(page, figureName, rowPattern, expectedRows, rowRole = 'button') {
  const rows = page.getByRole(rowRole, { name: rowPattern });
  await page.getByRole('button', { name: figureName }).click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(rows).toContainText(expectedRows);
  await expect(rows).toHaveCount(expectedRows.length);
  await page.getByRole('button', { name: 'Back' }).click();
}

test('agrees with the invoices and payments behind its amounts', async ({ api, openApp, page }) => {
  const overdue = { totalCents: 50000, paidCents: 20000, dueDate: '2020-01-01' };
  await createPartlyPaidInvoice(api, 'Colin Whitaker', overdue);
  await createPartlyPaidInvoice(api, 'Mei Tanaka', { totalCents: 12550, paidCents: 5000 });
  await createPartlyPaidInvoice(api, 'Priya Raman', { totalCents: 9900, paidCents: 9900 });
  await openApp(api);

  await expectList(page, '$375.50 Outstanding 2 unpaid invoices', /Invoice #/, [
    'Mei Tanaka',
    'Colin Whitaker',
  ]);
  await expectList(page, 'Overdue invoices, 1', /Invoice #/, ['Colin Whitaker']);
  await expectList(page, /\d{4}, \$349\.00$/, /Invoice #/, [
    /Priya Raman.*\$99\.00/,
    /Mei Tanaka.*\$50\.00/,
    /Colin Whitaker.*\$200\.00/,
  ]);
});

test('agrees with the lists behind Needs attention', async ({ api, openApp, page }) => {
  await createSentEstimate(api, 'Bea Kowalski');
  await createApprovedEstimate(api, 'Theo Okafor');
  for (const [name, followUpDate] of [
    ['Mia Chen', '2020-01-01'],
    ['Sam Nguyen', '2099-01-01'],
  ]) {
    const lead = await api.post('/leads', { name, phone: '6305550142' });
    await api.patch(`/opportunities/${lead.id}`, { followUpDate });
  }
  await openApp(api);

  await expectList(page, 'Follow-ups due, 1', /No address yet/, ['Mia Chen']);
  await expectList(page, 'Unsigned proposals, 1', /Estimate #/, ['Bea Kowalski']);
  await expectList(page, 'Unscheduled jobs, 2', /Theo Okafor/, ['Install', 'Takedown'], 'checkbox');
});

test('opens the column behind each pipeline figure', async ({ api, openApp, page }) => {
  await createSentEstimate(api, 'Bea Kowalski', 40000);
  await createApprovedEstimate(api, 'Theo Okafor', 70000);
  for (const [name, stage] of [
    ['Mia Chen', 'new'],
    ['Sam Nguyen', 'contacted'],
    ['Owen Bell', 'lost'],
  ]) {
    const lead = await api.post('/leads', { name, phone: '6305550142' });
    await api.post(`/opportunities/${lead.id}/move`, { stage, lostReason: 'Price' });
  }
  await openApp(api);

  for (const [label, value, name] of [
    ['Won', '$700.00', 'Theo Okafor'],
    ['New Lead', '$0.00', 'Mia Chen'],
    ['Lost', '$0.00', 'Owen Bell'],
    ['Contacted', '$0.00', 'Sam Nguyen'],
    ['Estimate Sent', '$400.00', 'Bea Kowalski'],
  ]) {
    await page.getByRole('button', { name: `${label}, 1, ${value}` }).click();
    const cards = page
      .getByRole('region', { name: label })
      .getByRole('button', { name: /Since today/ });
    await expect(cards).toContainText([name]);
    await expect(cards).toBeInViewport({ ratio: 0.9 });
    await page.getByRole('tab', { name: 'Dashboard' }).click();
  }
});

// The demo company has jobs that are dated relative to today.
test("agrees with the list of today's jobs", async ({ openApp, page, signIn }) => {
  const api = await signIn('office@demo.example');
  const { today } = await api.get('/dashboard');
  const { items: jobs } = await api.get('/jobs', { date: today });
  await openApp(api);

  expect(jobs.length).toBeGreaterThan(0);
  await expectList(
    page,
    `${jobs.length} Jobs today`,
    /Today, /,
    jobs.map((job) => job.client.name),
  );
});

test('ticks a set-up step when it is done', async ({ api, openApp, page }) => {
  await openApp(api);
  await expect(page.getByText('0 of 6 steps done')).toBeVisible();

  await api.post('/leads', { name: 'Mia Chen', phone: '6305550142' });

  await expect(page.getByRole('button', { name: 'Add your first lead Done' })).toBeVisible();
});
