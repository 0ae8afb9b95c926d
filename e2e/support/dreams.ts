import { clickButton } from "./clickButton";

export const DESCRIPTION =
  "I was in my old flat and found a door behind the bookshelf. The room was full of morning light.";
export const LONG_DESCRIPTION = `${DESCRIPTION}\n\n`.repeat(20);

export async function openDreamEditor(page) {
  await page.getByRole("tab", { name: "Dreams" }).click();
  await clickButton(page, "Log a dream");
}

export async function writeDream(page, title, description = DESCRIPTION) {
  await openDreamEditor(page);
  await page.getByLabel("What happened?").fill(description);
  await page.getByLabel("Title").fill(title);
}
