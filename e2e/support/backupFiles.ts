export async function exportData(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: /^Export my data/ }).click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export", exact: true }).click();
  return (await download).path();
}

/** `file` is a path, or Playwright's `{name, mimeType, buffer}`. */
export async function chooseBackupFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await fileChooser).setFiles(file);
}
