/** A string `name` must equal the button's whole accessible name. */
export async function clickButton(page, name) {
  await page.getByRole("button", { name, exact: true }).click();
}
