import { addCalendarDays, getToday } from '../src/lib/dates';
import { openMoreRow } from './support/controls';
import { expect, test } from './support/fixtures';

const BASE = { lat: 41.9, lng: -87.9 };
// In booking order, which crosses the town three times.
const HOUSES = [
  { name: 'Ava Abbott', lat: 41.96, lng: -87.82 },
  { name: 'Ben Moreno', lat: 41.91, lng: -87.97 },
  { name: 'Cora Dalton', lat: 41.92, lng: -87.81 },
  { name: 'Dean Fischer', lat: 41.95, lng: -87.95 },
];

// The device is in Tokyo and the company in Chicago, whatever the server's zone is.
test.use({ timezoneId: 'Asia/Tokyo' });

function createCrew(api) {
  return api.post('/crews', { name: 'North crew', workDays: [1, 2, 3, 4, 5, 6, 7], ...BASE });
}

async function createJobs(api, fields) {
  const jobs = [];
  for (const { name, lat, lng } of HOUSES) {
    const { id: clientId } = await api.post('/clients', { name });
    const property = await api.post('/properties', { clientId, address: '12 Elm St', lat, lng });
    jobs.push(await api.post('/jobs', { clientId, propertyId: property.id, ...fields }));
  }
  return jobs;
}

async function listClientNames(api, date) {
  const { items } = await api.get('/jobs', { date });
  return items.map((job) => job.client.name);
}

test.describe('a booked day', () => {
  let date;

  test.beforeEach(async ({ api, company, openApp, page }) => {
    date = getToday(company.timeZone);
    const { id: crewId } = await createCrew(api);
    const window = { start: `${date}T08:00`, end: `${date}T17:00` };
    await createJobs(api, { ...window, crewId, durationMinutes: 60 });
    await openApp(api);
    await openMoreRow(page, 'Routes');
  });

  test('optimizes the route, and undoes it', async ({ api, page }) => {
    await expect(page.getByText('8:00 AM', { exact: true })).toBeVisible();

    await page.getByRole('button', { name: 'Optimize' }).click();
    await expect(page.getByText(/^Saved \d+ min of driving/)).toBeVisible();
    const bookedNames = HOUSES.map((house) => house.name);
    expect(await listClientNames(api, date)).not.toEqual(bookedNames);

    await page.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(() => listClientNames(api, date)).toEqual(bookedNames);
  });

  test('reorders stops by drag and by tap', async ({ api, page }) => {
    await page.getByRole('button', { name: 'Reorder' }).click();
    await page.getByTestId('drag-handle-0').hover();
    const target = await page.getByTestId('drag-handle-2').boundingBox();
    await page.mouse.down();
    await page.mouse.move(target.x + 20, target.y + target.height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole('button', { name: 'Move Ben Moreno earlier' })).toBeDisabled();
    await page.getByRole('button', { name: 'Move Dean Fischer earlier' }).click();
    await page.getByRole('button', { name: 'Save order' }).click();

    await expect(page.getByText('Order saved')).toBeVisible();
    expect(await listClientNames(api, date)).toEqual([
      'Ben Moreno',
      'Cora Dalton',
      'Dean Fischer',
      'Ava Abbott',
    ]);
  });

  test('scrolls the stops while one is held at the bottom edge', async ({ page }) => {
    await page.getByRole('button', { name: 'Reorder' }).click();
    await page.setViewportSize({ width: 360, height: 400 });
    const footerButton = await page.getByRole('button', { name: 'Save order' }).boundingBox();
    await page.getByTestId('drag-handle-0').hover();

    await page.mouse.down();
    await page.mouse.move(40, footerButton.y - 20, { steps: 10 });
    await expect(page.getByTestId('drag-handle-3')).toBeInViewport({ ratio: 1 });
    await page.mouse.up();

    await expect(page.getByRole('button', { name: 'Move Ava Abbott later' })).toBeDisabled();
  });
});

test('plans the unscheduled installs and books them', async ({ api, company, openApp, page }) => {
  await createCrew(api);
  await createJobs(api, { durationMinutes: 180 });
  await openApp(api);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: /unscheduled/i }).click();
  await page.getByRole('button', { name: 'Plan season' }).click();

  await page.getByRole('button', { name: 'Propose a plan' }).click();
  await page.getByRole('button', { name: 'Book 4 installs' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Book', exact: true }).click();

  await expect(page.getByText('4 installs booked')).toBeVisible();
  const tomorrow = addCalendarDays(getToday(company.timeZone), 1);
  expect(await listClientNames(api, tomorrow)).toHaveLength(2);
});
