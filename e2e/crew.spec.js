import { chooseFile } from './support/controls';
import { SITE } from './support/crewJob';
import { expect, test as base } from './support/fixtures';
import { ANGLED_PHOTO_PATH } from './support/housePhotos';
import { installAppBundle, reloadOffline } from './support/offline';

const CLIENT_NAME = 'Dana Whitfield';

const test = base.extend({
  crewApi: async ({ signInAs }, use) => {
    await use(await signInAs('crew', 'Luis Ortega'));
  },

  /** Today's install for `crewApi`, at a house with a pin and a picture. */
  job: async ({ api, company, crewApi }, use) => {
    const { user } = await crewApi.get('/auth/me');
    const { today } = await api.get('/dashboard');
    const crew = await api.post('/crews', { name: 'North crew', memberIds: [user.id] });
    const email = `client-${company.adminEmail}`;
    const { id: clientId } = await api.post('/clients', { name: CLIENT_NAME, email });
    const photoKeys = [(await api.uploadPhoto(ANGLED_PHOTO_PATH)).key];
    const property = await api.post('/properties', {
      clientId,
      address: '12 Elm St',
      photoKeys,
      ...SITE,
    });
    const window = { start: `${today}T09:00`, end: `${today}T11:00` };
    await use(
      await api.post('/jobs', { clientId, propertyId: property.id, crewId: crew.id, ...window }),
    );
  },
});

test.use({
  geolocation: { latitude: SITE.lat, longitude: SITE.lng },
  permissions: ['geolocation'],
});

test.beforeEach(async ({ crewApi, job, openApp, page }) => {
  await installAppBundle(page);
  await openApp(crewApi);
  await expect(page.getByText(job.client.name)).toBeVisible();
});

function getButtonContaining(page, name) {
  return page.getByRole('button', { name });
}

async function addPhoto(page) {
  await getButtonContaining(page, 'Add photos').click();
  await chooseFile(page, 'Choose from library', ANGLED_PHOTO_PATH);
}

async function markDone(page) {
  await getButtonContaining(page, 'Mark done').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark done' }).click();
}

function waitForStoredPicture(page) {
  const countFiles = async () => (await (await caches.open('files')).keys()).length;
  return expect.poll(() => page.evaluate(countFiles)).toBe(1);
}

function expectLoadedImage(locator) {
  return expect
    .poll(() => locator.locator('img').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
}

test('acceptance check 8: an offline clock-in and 2 photos are pending, then sync and clear', async ({
  api,
  context,
  job,
  page,
}) => {
  const pendingBadges = page.getByText('Pending', { exact: true }).filter({ visible: true });
  await waitForStoredPicture(page);
  await reloadOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await expectLoadedImage(page.getByRole('img', { name: 'House at 12 Elm St' }));

  await getButtonContaining(page, 'Clock in').click();
  await addPhoto(page);
  await expect(getButtonContaining(page, 'Sync, 2 pending')).toBeVisible();
  await addPhoto(page);
  await expect(getButtonContaining(page, 'Sync, 3 pending')).toBeVisible();

  await reloadOffline(page);
  await getButtonContaining(page, CLIENT_NAME).click();
  // One on the job, one on each photo and one on the hours.
  await expect(pendingBadges).toHaveCount(4);
  await expectLoadedImage(getButtonContaining(page, 'Photo 2'));
  expect(await api.get(`/jobs/${job.id}/work`)).toMatchObject({ timeEntries: [], photos: [] });

  const reconnectTime = Date.now();
  await context.setOffline(false);
  await expect(getButtonContaining(page, 'Sync, All sent')).toBeVisible();
  await expect(pendingBadges).toHaveCount(0);
  const { timeEntries, photos } = await api.get(`/jobs/${job.id}/work`);
  expect(photos).toHaveLength(2);
  expect(timeEntries).toMatchObject([{ distanceMeters: 0, needsReview: false }]);
  expect(Date.parse(timeEntries[0].clockIn)).toBeLessThan(reconnectTime);
});

test('offline work on a job that was cancelled meanwhile is kept and flagged', async ({
  api,
  context,
  job,
  page,
}) => {
  await context.setOffline(true);
  await api.post(`/jobs/${job.id}/cancel`);
  await getButtonContaining(page, 'Clock in').click();
  await markDone(page);
  await expect(getButtonContaining(page, 'Sync, 3 pending')).toBeVisible();

  await context.setOffline(false);

  await expect(getButtonContaining(page, 'Sync, All sent')).toBeVisible();
  expect(await api.get(`/jobs/${job.id}/work`)).toMatchObject({
    timeEntries: [{ jobChange: 'cancelled', needsReview: true, clockOut: expect.any(String) }],
    completions: [{ jobChange: 'cancelled' }],
  });
});

test('a queued clock-in that turns out to need a reason is resent with one', async ({
  api,
  context,
  job,
  page,
}) => {
  await context.setOffline(true);
  await api.patch(`/properties/${job.propertyId}`, { lat: SITE.lat + 0.02, lng: SITE.lng });
  await getButtonContaining(page, 'Clock in').click();
  await getButtonContaining(page, 'Clock out').click();
  await context.setOffline(false);

  await getButtonContaining(page, 'Sync, 1 not sent').click();
  await getButtonContaining(page, 'Add reason and resend').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The pin moved');
  await page.getByRole('dialog').getByRole('button', { name: 'Resend' }).click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect((await api.get('/time-entries', { jobId: job.id })).items).toMatchObject([
    { reason: 'The pin moved', flags: ['too_far'], clockOut: expect.any(String) },
  ]);
});

test('the office sees a finished job live and sends its photo to the portal', async ({
  api,
  job,
  openApp,
  openSecondBrowser,
  page,
  signIn,
}) => {
  const officePage = await openApp(api, await openSecondBrowser());
  await getButtonContaining(officePage, 'Jobs today').click();
  await getButtonContaining(officePage, CLIENT_NAME).click();

  await getButtonContaining(page, 'Clock in').click();
  await addPhoto(page);
  await markDone(page);

  await expect(officePage.getByText('Luis Ortega marked this done')).toBeVisible();
  await getButtonContaining(officePage, 'Send the photos').click();
  await getButtonContaining(officePage, 'Send 1 photo').click();
  await expect(getButtonContaining(officePage, 'Send the photos')).toContainText('Sent');

  const clientPage = await openApp(await signIn(job.client.email), officePage);
  await expect(clientPage.getByText('Photos from our crew')).toBeVisible();
  await expectLoadedImage(getButtonContaining(clientPage, 'Photo 1'));
});
