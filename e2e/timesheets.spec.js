import { readFile } from 'node:fs/promises';
import { openMoreRow } from './support/controls';
import { createCrewJob, SITE } from './support/crewJob';
import { expect, test as base } from './support/fixtures';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const test = base.extend({
  /** `clockIn(fields)` clocks a crew member in on today's job. */
  clockIn: async ({ api, signInAs }, use) => {
    const crewApi = await signInAs('crew', 'Luis Ortega');
    const job = await createCrewJob(api, crewApi);
    await use((fields) => crewApi.post('/time-entries', { jobId: job.id, ...SITE, ...fields }));
  },
});

test('an admin approves a distant clock-in from the Dashboard', async ({
  api,
  clockIn,
  openApp,
  page,
}) => {
  await clockIn({ lat: SITE.lat + 0.005, reason: 'Street was closed' });
  await openApp(api);
  await page.getByRole('button', { name: 'Clock-ins to review, 1' }).click();
  await page.getByRole('button', { name: /556 m from the job.*Street was closed/ }).click();

  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  expect((await api.get('/timesheets/reviews')).items).toEqual([]);
});

test('an admin adds a forgotten clock-out', async ({ api, clockIn, openApp, page }) => {
  const day = new Date(Date.now() - 3 * MS_PER_DAY).toISOString().slice(0, 10);
  await clockIn({ clockIn: `${day}T15:00:00Z` });
  await openApp(api);
  await page.getByRole('button', { name: 'Clock-ins to review, 1' }).click();
  await page.getByRole('button', { name: /Never clocked out/ }).click();

  await page.getByRole('button', { name: 'Add clock-out' }).click();
  await page.getByRole('button', { name: /^Clock-out/ }).click();
  await page.getByRole('radio', { name: '5 PM' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Confirmed with Luis');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(page.getByText(/5:00 PM \(was none\).*Confirmed with Luis/s)).toBeVisible();
});

test('the week exports as a CSV file', async ({ api, clockIn, openApp, page }) => {
  await clockIn();
  await openApp(api);
  await openMoreRow(page, 'Timesheets');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export' }).click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Luis Ortega,Dana Whitfield');
});

test('an admin adds hours for someone who never clocked in', async ({
  api,
  signInAs,
  openApp,
  page,
}) => {
  const job = await createCrewJob(api, await signInAs('crew', 'Luis Ortega'));
  const { weekStart } = await api.get('/timesheets');
  const previousSaturday = new Date(Date.parse(weekStart) - MS_PER_DAY).toISOString().slice(0, 10);
  await api.patch(`/jobs/${job.id}`, {
    start: `${previousSaturday}T09:00`,
    end: `${previousSaturday}T11:00`,
  });
  await openApp(api);
  await openMoreRow(page, 'Timesheets');
  await page.getByRole('button', { name: 'Previous week' }).click();
  await page.getByRole('button', { name: 'Add hours' }).click();

  await page.getByRole('button', { name: /^Person/ }).click();
  await page.getByRole('radio', { name: /Luis Ortega/ }).click();
  await page.getByRole('button', { name: /^Job/ }).click();
  await page.getByRole('radio', { name: /Dana Whitfield/ }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Phone was dead');
  await page.getByRole('button', { name: 'Save hours' }).click();

  await expect(page.getByText(/Added: .*8:00 AM – 9:00 AM.*Phone was dead/s)).toBeVisible();
});

test("an admin uses a clock-in as the property's map pin", async ({
  api,
  signInAs,
  openApp,
  page,
}) => {
  const crewApi = await signInAs('crew', 'Luis Ortega');
  const job = await createCrewJob(api, crewApi);
  const propertyPath = `/properties/${job.propertyId}`;
  await api.patch(propertyPath, { lat: null, lng: null });
  await crewApi.post('/time-entries', { jobId: job.id, ...SITE, reason: 'At the house' });
  await openApp(api);
  await page.getByRole('button', { name: 'Clock-ins to review, 1' }).click();
  await page.getByRole('button', { name: /no map pin/ }).click();
  const pinButton = page.getByRole('button', { name: /^Use as the property's map pin/ });

  await pinButton.click();

  await expect(pinButton).toBeHidden();
  expect(await api.get(propertyPath)).toMatchObject(SITE);
});
