/** Returns the button in `scope`, a page or a locator, whose whole name is `name`. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Opens the More tab's row whose title is `title`. */
export async function openMoreRow(page, title) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/**
 * Presses the button whose name contains `buttonName`, and gives the file chooser `file`: a path,
 * or Playwright's `{ name, mimeType, buffer }`.
 */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}
