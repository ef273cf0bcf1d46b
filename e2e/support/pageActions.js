/** Clicks the first control with `role` and `name`, an exact string or a pattern. */
export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
