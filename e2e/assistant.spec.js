import { addCalendarDays, getToday } from '../src/lib/dates';
import { test as base, expect } from './support/fixtures';
import { settings } from './support/settings.cjs';
import { startShiftedApi } from './support/shiftedClock';

// 23:30 on 2 November in Chicago, when it is already 3 November in UTC and on the device.
const LATE_EVENING = '2026-11-03T05:30:00Z';
const JOBS = [
  { name: 'Abe Okafor', start: '08:00', end: '10:00', expectedTime: '8:00 AM' },
  { name: 'Bea Lindqvist', start: '13:30', end: '15:00', expectedTime: '1:30 PM' },
  { name: 'Cora Nguyen', start: '19:00', end: '20:00', expectedTime: '7:00 PM' },
];

const test = base.extend({
  lateEveningApi: async ({}, use) => {
    const shiftedApi = await startShiftedApi(LATE_EVENING);
    await use(shiftedApi);
    shiftedApi.stop();
  },
});
test.use({ timezoneId: 'Asia/Tokyo' });

async function bookJob(api, date, { name, start, end }) {
  const client = await api.post('/clients', { name });
  const window = { start: `${date}T${start}`, end: `${date}T${end}` };
  await api.post('/jobs', { clientId: client.id, type: 'install', ...window });
}

/** Books JOBS on the day after `today`, and one more job on each side of that day. */
async function bookTomorrow(api, today) {
  for (const job of JOBS) await bookJob(api, addCalendarDays(today, 1), job);
  await bookJob(api, today, { name: 'Today Client', start: '22:00', end: '23:00' });
  const laterJob = { name: 'Later Client', start: '00:30', end: '01:30' };
  await bookJob(api, addCalendarDays(today, 2), laterJob);
}

function openAssistant(page) {
  return page.getByRole('button', { name: 'Ask Assistant' }).click();
}

async function askQuestion(page, question) {
  await page.getByRole('textbox', { name: 'Question' }).fill(question);
  await page.getByRole('button', { name: 'Ask', exact: true }).click();
}

async function expectTomorrowsJobs(page) {
  const chat = page.getByRole('log', { name: 'Chat' });
  await expect(chat).toContainText('You have 3 jobs tomorrow');
  await expect(chat.getByRole('button', { name: 'Install' })).toHaveText(
    JOBS.map(({ name, expectedTime }) => new RegExp(`${name}.*Tomorrow, ${expectedTime}`)),
  );
}

test("acceptance check 11: lists tomorrow's 3 jobs with their times", async ({
  api,
  company,
  openApp,
  page,
}) => {
  await bookTomorrow(api, getToday(company.timeZone));
  await openApp(api);
  await openAssistant(page);

  await askQuestion(page, "What's on tomorrow?");

  await expectTomorrowsJobs(page);
  await page.getByRole('button', { name: 'Bea Lindqvist' }).click();
  await expect(page.getByText('1:30 PM – 3:00 PM')).toBeVisible();
});

test('acceptance check 11 at 23:30 company time', async ({
  api,
  lateEveningApi,
  openApp,
  page,
}) => {
  await bookTomorrow(api, '2026-11-02');
  await page.clock.setSystemTime(LATE_EVENING);
  await page.route(`${settings.apiUrl}/assistant`, (route) =>
    route.continue({ url: `${lateEveningApi.url}/assistant` }),
  );
  await openApp(api);
  await openAssistant(page);

  await page.getByRole('button', { name: "What's on tomorrow?" }).click();

  await expectTomorrowsJobs(page);
});

test('drafts an estimate for the chosen client, and saves it only from the editor', async ({
  api,
  openApp,
  page,
}) => {
  await api.post('/clients', { name: 'Dana Whitfield', address: '1 Oak St' });
  const onElm = await api.post('/clients', { name: 'Dana Whitfield', address: '9 Elm St' });
  await openApp(api);
  await page.getByRole('tab', { name: 'More' }).click();
  await openAssistant(page);

  await askQuestion(page, 'Draft an estimate for Dana Whitfield with 120 ft of C9');
  await page.getByRole('button', { name: '9 Elm St' }).click();
  await page.getByRole('button', { name: 'Review in editor' }).click();

  await expect(page.getByRole('heading', { name: 'New estimate' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'C9 roofline lights' })).toBeVisible();
  expect((await api.get('/estimates')).items).toEqual([]);
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect
    .poll(async () => (await api.get('/estimates')).items)
    .toMatchObject([{ clientId: onElm.id, propertyId: onElm.properties[0].id, total: 96000 }]);
});
