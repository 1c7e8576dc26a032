import { randomUUID } from 'node:crypto';
import { getToday } from '../src/lib/dates';
import { openMoreRow, pressButton } from './support/controls';
import { createUniqueEmail, expect, test } from './support/fixtures';
import { importClients } from './support/imports';

const CREW_BASE = { lat: 41.9, lng: -87.9 };

async function confirmAction(page, label, confirmLabel) {
  await pressButton(page, label);
  await pressButton(page.getByRole('dialog'), confirmLabel);
}

async function openBoard(page) {
  await page.goto('/');
  await openMoreRow(page, 'Season');
}

async function planJobs(page, jobType) {
  await pressButton(page, `Plan ${jobType}s`);
  await pressButton(page, 'Propose a plan');
  await confirmAction(page, `Book 1 ${jobType}`, 'Book');
  await expect(page.getByText(`1 ${jobType} booked`)).toBeVisible();
}

async function finishJob(api, crewApi, jobType) {
  const { items: jobs } = await api.get('/jobs');
  const { id: jobId, start: jobStart } = jobs.find((job) => job.type === jobType);
  await crewApi.post('/job-completions', { id: randomUUID(), jobId, jobStart });
}

test('takes an imported client through one season and renews them for the next', async ({
  api,
  company,
  mailbox,
  openApp,
  openSecondBrowser,
  page,
  signInAs,
}) => {
  test.slow();
  const season = Number(getToday(company.timeZone).slice(0, 4));
  const [danaEmail, eliEmail] = [createUniqueEmail('dana'), createUniqueEmail('eli')];
  const crewApi = await signInAs('crew');
  const { user: crewUser } = await crewApi.get('/auth/me');
  const workDays = [1, 2, 3, 4, 5, 6, 7];
  await api.post('/crews', { name: 'North', memberIds: [crewUser.id], workDays, ...CREW_BASE });

  await test.step('import', async () => {
    await importClients(api, [
      ['Name', 'Email', 'Address', 'Latitude', 'Longitude', 'Status', 'Last season price'],
      ['Dana Whitfield', danaEmail, '12 Alder Court', 41.91, -87.91, 'Active', '$1000'],
      ['Eli Brandt', eliEmail, '4 Birch Lane', 41.92, -87.92, 'Active', '$600'],
      ['Fay Moreno', '', '9 Cedar Road', 41.93, -87.93, 'Archived', '$800'],
    ]);
  });

  await test.step('renew', async () => {
    await openApp(api);
    await openBoard(page);
    await pressButton(page, `Renew 2 homes for ${season}`);
    await page.getByLabel('Raise prices by').fill('5');
    await page.getByRole('textbox', { name: 'Discount' }).fill('10');
    await page.getByRole('button', { name: /^Last day/ }).click();
    await pressButton(page.getByRole('dialog'), 'Done');
    await pressButton(page, 'Preview totals');
    await expect(page.getByText('Left out: 1 home marked Inactive.')).toBeVisible();
    await expect(page.getByText('$1,512.00')).toBeVisible();
    await confirmAction(page, 'Send to 2 homes', 'Send');
    await expect(page.getByRole('button', { name: 'Offered, 2 homes' })).toBeVisible();
  });

  await test.step('sign', async () => {
    const { text } = await mailbox.waitForMessage(danaEmail, /lights/);
    const clientPage = await openSecondBrowser();
    await clientPage.goto(/http\S+/.exec(text)[0]);
    await expect(clientPage.getByText(/Renew by .* and save \$105\.00/)).toBeVisible();
    await clientPage.getByRole('radio', { name: 'Type' }).click();
    await clientPage.getByLabel('Full name').fill('Dana Whitfield');
    await pressButton(clientPage, 'Renew and sign');
    await expect(page.getByText(`1 of 3 homes from ${season - 1} signed again`)).toBeVisible();
  });

  await test.step('remind', async () => {
    await pressButton(page, 'No answer yet, 1 home');
    await confirmAction(page, 'Remind 1 home', 'Send reminders');
    await mailbox.waitForMessage(eliEmail, /^Reminder/);
    await pressButton(page, 'Back');
  });

  await test.step('plan and install', async () => {
    await pressButton(page, 'Signed, 1 home');
    await planJobs(page, 'install');
    await finishJob(api, crewApi, 'install');
  });

  await test.step('take down', async () => {
    await openBoard(page);
    await pressButton(page, 'Still up, 1 home');
    await planJobs(page, 'takedown');
    await finishJob(api, crewApi, 'takedown');
    await openBoard(page);
    await expect(page.getByRole('button', { name: 'Taken down, 1 home' })).toBeVisible();
  });

  await test.step('renew again, from the price before the discount', async () => {
    await page.getByRole('radio', { name: String(season + 1) }).click();
    await pressButton(page, `Renew 1 home for ${season + 1}`);
    await pressButton(page, 'Preview totals');
    await confirmAction(page, 'Send to 1 home', 'Send');

    const { text } = await mailbox.waitForMessage(danaEmail, new RegExp(`${season + 1} lights`));
    expect(text).toContain('$1,050.00');
  });
});
