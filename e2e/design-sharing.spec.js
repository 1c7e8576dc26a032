import { execFileSync } from 'node:child_process';
import AxeBuilder from '@axe-core/playwright';
import { getButton } from './support/controls';
import { createUniqueEmail, expect, test as base } from './support/fixtures';
import { FRONT_PHOTO_PATH } from './support/housePhotos';

const CLIENT_NAME = 'Dana Whitfield';
const ADDRESS = '12 Alder Court';
const RENDER_TIMEOUT = { timeout: 45_000 };
const EXPORT_TIMEOUT = { timeout: 120_000 };

const test = base.extend({
  /** A saved design with a chase animation, and its `client`. */
  design: async ({ api }, use) => {
    const client = await api.post('/clients', { name: CLIENT_NAME, email: createUniqueEmail() });
    const property = await api.post('/properties', { clientId: client.id, address: ADDRESS });
    const render = await api.post('/designs/generate', {
      photoKey: (await api.uploadPhoto(FRONT_PHOTO_PATH)).key,
      lightType: 'c9',
      colour: 'warm_white',
      pattern: 'solid',
      animation: 'chase',
    });
    await expect
      .poll(async () => (await api.get(`/renders/${render.id}`)).status, RENDER_TIMEOUT)
      .toBe('ready');
    const design = await api.post('/designs', { propertyId: property.id, renderId: render.id });
    await use({ ...design, client });
  },
});

async function chooseShareAction(page, name) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: CLIENT_NAME }).click();
  await page.getByRole('button', { name: ADDRESS }).last().click();
  await page.getByRole('button', { name: 'Warm white C9' }).click();
  await getButton(page, 'Share design').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Chromium on Linux has no share sheet, so the preview downloads the file. */
async function downloadSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return (await download).path();
}

function probeFile(filePath) {
  const options = ['-v', 'error', '-of', 'json', '-show_streams', '-show_format'];
  return JSON.parse(execFileSync('ffprobe', [...options, filePath]));
}

/** Returns the frame's pixels, in grayscale and reduced to hide compression noise. */
function decodeFrame(filePath, seconds) {
  const inputOptions = ['-v', 'error', '-ss', String(seconds), '-i', filePath];
  const outputOptions = ['-frames:v', '1', '-s', '320x240', '-pix_fmt', 'gray', '-f', 'rawvideo'];
  return execFileSync('ffmpeg', [...inputOptions, ...outputOptions, '-']);
}

function countChangedPixels(filePath, firstSeconds, secondSeconds) {
  const [first, second] = [firstSeconds, secondSeconds].map((time) => decodeFrame(filePath, time));
  return first.filter((value, index) => Math.abs(value - second[index]) > 24).length;
}

test('a design is exported as an animated 10 s H.264 video and attached', async ({
  api,
  design,
  openApp,
  page,
}) => {
  test.slow();
  await openApp(api);
  await chooseShareAction(page, 'Export video');

  await getButton(page, 'Export video').click();
  await getButton(page, 'Attach to design').click(EXPORT_TIMEOUT);
  await expect(getButton(page, 'Attached to design')).toBeVisible();
  const videoPath = await downloadSharedFile(page, 'Share video');

  const { streams, format } = probeFile(videoPath);
  expect(streams).toMatchObject([{ codec_name: 'h264', width: 1280 }]);
  expect(Number(format.duration)).toBeCloseTo(10, 2);
  expect(countChangedPixels(videoPath, 0, 5), 'photo against mockup').toBeGreaterThan(10_000);
  expect(countChangedPixels(videoPath, 5, 5.25), 'two animation steps').toBeGreaterThan(50);
  const { video } = await api.get(`/designs/${design.id}`);
  expect(video).toMatchObject({ kind: 'video', width: 1280, height: streams[0].height });
});

test('a before and after picture is shared as one JPEG', async ({ api, design, openApp, page }) => {
  await openApp(api);
  await chooseShareAction(page, 'Before and after picture');

  const [still] = probeFile(await downloadSharedFile(page, 'Share picture')).streams;

  expect(still.codec_name).toBe('mjpeg');
  expect(still.width / still.height).toBeCloseTo(design.photo.width / design.photo.height / 2, 1);
});

test('a proposal opens on its design, whose divider follows the arrow keys', async ({
  api,
  design,
  page,
}) => {
  const estimate = await api.post('/estimates', {
    clientId: design.client.id,
    propertyId: design.propertyId,
    designIds: [design.id],
    items: [{ description: 'C9 roofline lights', qty: 120, unitPrice: 400 }],
  });
  const { proposalUrl } = await api.post(`/estimates/${estimate.id}/send`, { email: false });
  await page.goto(proposalUrl);
  await page.getByRole('checkbox', { name: 'Before and after' }).click();
  const divider = page.getByRole('slider', { name: 'Before and after divider' });

  await divider.press('ArrowRight');

  await expect(divider).toHaveAttribute('aria-valuenow', '44');
});

test('a client approves a design from its link', async ({
  api,
  design,
  openApp,
  openSecondBrowser,
  page,
}) => {
  await openApp(api);
  await chooseShareAction(page, 'Send to client');
  await getButton(page, 'Share link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const clientPage = await openSecondBrowser();
  await clientPage.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(
    clientPage.getByRole('img', { name: 'Your house with its lights on' }),
  ).toBeVisible();
  expect((await new AxeBuilder({ page: clientPage }).analyze()).violations).toEqual([]);

  await getButton(clientPage, 'Approve design').click();
  await getButton(clientPage, 'Approve').click();

  await expect(clientPage.getByText('Design approved')).toBeVisible();
  expect((await api.get(`/designs/${design.id}`)).approvedAt).not.toBeNull();
});
