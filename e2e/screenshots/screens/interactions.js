/** Returns an `interact` function that presses the buttons with these names in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}
