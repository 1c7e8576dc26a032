import { openMoreRow, pressButton } from './support/controls';
import { createCrewJob, SITE } from './support/crewJob';
import { expect, test } from './support/fixtures';

test.use({
  geolocation: { latitude: SITE.lat, longitude: SITE.lng },
  permissions: ['geolocation'],
});

test('an admin who is on a crew clocks in from My jobs', async ({ api, openApp, page }) => {
  const job = await createCrewJob(api, api);
  await openApp(api);

  await openMoreRow(page, 'My jobs');
  await pressButton(page, 'Clock in');

  await expect.poll(async () => (await api.get(`/jobs/${job.id}`)).status).toBe('in_progress');
});
