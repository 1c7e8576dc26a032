/** Picks `file` (a path, or Playwright's `{ name, mimeType, buffer }`) on the import screen. */
export async function chooseImportFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (await fileChooser).setFiles(file);
}

export function createCsvFile(...lines) {
  return { name: 'clients.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}
