/** A text is matched whole. */
export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const radio = (scope, name) =>
  scope.getByRole('radio', { name, exact: true });

export const input = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const sheet = (page, name?) => page.getByRole('dialog', { name });

/** Text on the screen in front. Those behind it stay in the page, hidden from the reader. */
export const shown = (page, text) =>
  page.getByRole('main').getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** The tick that comes before what cannot be undone. */
export const agree = (page) =>
  page.getByRole('checkbox', { name: /^I understand/ }).click();

/** Waits until a tap on the spot of the last one counts again. A locator's own click waits by itself. */
export const tapsCountAgain = (page) =>
  page.getByTestId('tap shield').last().waitFor({ state: 'detached' });
