import AxeBuilder from '@axe-core/playwright';
import { expect } from '../support/fixtures';

export const VIEWPORTS = {
  360: { width: 360, height: 640 },
  430: { width: 430, height: 932 },
  1280: { width: 1280, height: 800 },
};
const TALL_VIEWPORT = { width: 390, height: 2000 };
const LARGE_TEXT_SCALE = 1.3;
const LAYOUT_DELAY_MS = 250;

async function saveScreenshot(page, path, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path, animations: 'disabled' });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Saves the page in both themes at each of `widths`, and checks its accessibility in both. */
export async function captureVariants(page, pathPrefix, widths) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await saveScreenshot(page, `${pathPrefix}-${colorScheme}-${width}.png`, VIEWPORTS[width]);
    }
    expect.soft(await listSeriousViolations(page), `axe in ${colorScheme}`).toEqual([]);
  }
}

/** Saves what the screen shows only after scrolling. */
export function captureTall(page, pathPrefix) {
  return saveScreenshot(page, `${pathPrefix}-tall.png`, TALL_VIEWPORT);
}

/** A browser ignores the system's text size, so this scales each text element instead. */
export async function captureLargeText(page, pathPrefix) {
  await page.setViewportSize(VIEWPORTS[360]);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate((scale) => {
    const elements = [...document.querySelectorAll('[dir="auto"], input, textarea')];
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${pathPrefix}-large-text.png`, VIEWPORTS[360]);
}
