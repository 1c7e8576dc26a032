/** Returns an `interact` function that presses the buttons with these names in order. */
export function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

/** Returns an `interact` function that selects the tab with this name. */
export function selectTab(name) {
  return (page) => page.getByRole('tab', { name }).last().click();
}

/** Returns catalogue entries that capture `screen`, filled, after each of `interactions` by variant. */
export function createVariants(screen, interactions) {
  return Object.entries(interactions).map(([variant, interact]) => ({
    ...screen,
    variant,
    interact,
    states: ['filled'],
  }));
}
