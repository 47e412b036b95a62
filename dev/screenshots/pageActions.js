/** The last match is that of the top screen or sheet. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
