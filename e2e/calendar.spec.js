import { addCalendarDays, formatDate, getToday } from '../src/lib/dates';
import { expect, test } from './support/fixtures';

// The company is in Chicago and the server in neither zone.
test.use({ timezoneId: 'Asia/Tokyo' });

const HOUR_HEIGHT = 60;
const LONG_PRESS_MS = 500;

function createCrew(api) {
  return api.post('/crews', { name: 'Truck 1', workDays: [1, 2, 3, 4, 5, 6, 7] });
}

async function createJob(api, name, fields) {
  const client = await api.post('/clients', { name });
  return api.post('/jobs', { clientId: client.id, type: 'install', ...fields });
}

function createWindow(company, start, end) {
  const today = getToday(company.timeZone);
  return { start: `${today}T${start}`, end: `${today}T${end}` };
}

async function openCalendar(openApp, api) {
  const page = await openApp(api);
  await page.getByRole('tab', { name: 'Calendar' }).click();
}

test('books a job over a conflict that names the other job', async ({
  api,
  company,
  openApp,
  page,
}) => {
  const crew = await createCrew(api);
  await createJob(api, 'Dana Whitfield', {
    crewId: crew.id,
    // With no free time that day, the form proposes 9:00.
    ...createWindow(company, '09:00', '19:00'),
  });
  await api.post('/clients', { name: 'Omar Reyes' });
  await openCalendar(openApp, api);

  await page.getByRole('button', { name: 'New job' }).click();
  await page.getByRole('button', { name: 'Client', exact: true }).click();
  await page.getByRole('button', { name: /Omar Reyes/ }).click();
  await expect(page.getByRole('button', { name: 'Crew, Truck 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Save job' }).click();
  await expect(page.getByText("Truck 1 is already on Dana Whitfield's install")).toBeVisible();
  await page.getByRole('button', { name: 'Book anyway' }).click();

  await expect(
    page.getByRole('button', { name: /^Omar Reyes, .*9:00 AM – 11:00 AM/ }),
  ).toBeVisible();
});

test('reschedules a job by dragging it', async ({ api, company, openApp, page }) => {
  await createJob(api, 'Dana Whitfield', createWindow(company, '08:00', '09:00'));
  await openCalendar(openApp, api);
  const block = page.getByRole('button', { name: /^Dana Whitfield, Install/ });
  await block.hover();
  const { x, y } = await block.boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + 20, y + 20 + 2 * HOUR_HEIGHT, { steps: 6 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Move job' }).click();

  await expect(block).toHaveAccessibleName(/10:00 AM – 11:00 AM/);
});

test('scrolls the day while a job is held at the bottom edge', async ({
  api,
  company,
  openApp,
  page,
}) => {
  await createJob(api, 'Dana Whitfield', createWindow(company, '08:00', '09:00'));
  await page.setViewportSize({ width: 360, height: 640 });
  await openCalendar(openApp, api);
  await page.getByRole('button', { name: /^Dana Whitfield, Install/ }).hover();
  const tabBar = await page.getByRole('tablist').boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(80, tabBar.y - 10, { steps: 6 });

  await expect(page.getByText('6:45 PM')).toBeInViewport();
});

test('schedules several unscheduled jobs at once', async ({ api, openApp, page }) => {
  await createCrew(api);
  await createJob(api, 'Dana Whitfield');
  await createJob(api, 'Omar Reyes');
  await openCalendar(openApp, api);

  await page.getByRole('button', { name: '2 unscheduled' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Schedule 2 jobs' }).click();
  await page.getByRole('button', { name: 'Book 2 jobs' }).click();

  await expect(page.getByText('Every job has a date')).toBeVisible();
});

test('pushes a rained-out day to the next one', async ({ api, company, openApp, page }) => {
  const crew = await createCrew(api);
  await createJob(api, 'Dana Whitfield', {
    crewId: crew.id,
    ...createWindow(company, '09:00', '11:00'),
  });
  await openCalendar(openApp, api);

  await page.getByRole('button', { name: 'Calendar actions' }).click();
  await page.getByRole('button', { name: /Rain day/ }).click();
  await page.getByRole('button', { name: 'Move 1 job' }).click();
  await page.getByRole('radio', { name: 'List' }).click();

  const tomorrow = addCalendarDays(getToday(company.timeZone), 1);
  await expect(
    page.getByRole('heading', { name: formatDate(tomorrow, undefined, 'EEEE, MMM d') }),
  ).toBeVisible();
});

test('adds a crew in Settings', async ({ api, openApp, page, signInAs }) => {
  await signInAs('crew', 'Jordan Reyes');
  await openCalendar(openApp, api);

  await page.getByRole('button', { name: 'Calendar actions' }).click();
  await page.getByRole('button', { name: 'Crews' }).click();
  await page.getByRole('button', { name: 'Add a crew' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Truck 1');
  await page.getByRole('checkbox', { name: /Jordan Reyes/ }).click();
  await page.getByRole('button', { name: 'Save crew' }).click();

  await expect(page.getByRole('button', { name: 'Truck 1 1 person' })).toBeVisible();
});
