import { clickButton } from "./clickButton";

export async function exportData(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await clickButton(page, /^Export my data/);
  const download = page.waitForEvent("download");
  await clickButton(page, "Export");
  return (await download).path();
}

/** `file` is a path, or Playwright's `{name, mimeType, buffer}`. */
export async function chooseBackupFile(page, file) {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButton(page, "Choose a file");
  await (await fileChooser).setFiles(file);
}
