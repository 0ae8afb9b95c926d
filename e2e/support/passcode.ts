import { expect } from "@playwright/test";
import { clickButton } from "./clickButton";

const PASSCODE = "2580";

export async function enterPasscode(page, passcode = PASSCODE) {
  for (const digit of passcode) {
    await page.getByRole("button", { name: digit, exact: true }).click();
  }
}

export async function setPasscode(page) {
  await page.goto("/settings/passcode");
  await clickButton(page, "Set a passcode");
  await enterPasscode(page);
  await enterPasscode(page);
  await expect(page.getByText("Your passcode is on")).toBeVisible();
}
