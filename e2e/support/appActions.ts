/** Presses the last match, which is in the open sheet if there is one. */
export async function press(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** From the empty app, creates the Ice Wolves with `players`, a list of [number, last name]. */
export async function createTeam(page, players) {
  await press(page, 'Create your first team');
  await fillField(page, 'Team name', 'Ice Wolves');
  await press(page, 'Save');
  await press(page, 'Add player');
  for (const [number, lastName] of players) {
    await fillField(page, 'Last name', lastName);
    await fillField(page, 'Number', String(number));
    await press(page, 'Save and add another');
    await page.getByText(`${lastName} added`).waitFor();
  }
  await press(page, 'Close');
  await press(page, 'Back');
}

/** From Home, starts a game against the River Hawks. */
export async function startGame(page) {
  await press(page, 'New game, Ice Wolves');
  await fillField(page, 'Opponent', 'River Hawks');
  await press(page, 'Start game');
}
