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
