import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { globSync, readFileSync } from "node:fs";
import { clickButton } from "./clickButton";
import { API_URL, MAIL_DIRECTORY } from "./environment";

export const MEMBER_LOGIN = { email: "member@example.com", password: "stillmere-dev" };
export const JOURNAL_LOGIN = { email: "journal@example.com", password: "stillmere-dev" };

// One token per login keeps the tests under the API's limit on unauthenticated calls.
const sessionsByEmail = new Map();

export function createLogin() {
  return { email: `${randomUUID()}@example.com`, password: "a long password" };
}

async function postJson(path, body) {
  const response = await fetch(`${API_URL}${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  expect(response.ok, `POST ${path} returned ${response.status}`).toBe(true);
  return response;
}

/** Returns the code in the latest of `mailCount` messages to `email`. */
export async function readMailedCode(email, mailCount = 1) {
  const readMessages = () =>
    globSync(`${MAIL_DIRECTORY}/new/*`)
      .sort()
      .map((file) => readFileSync(file, "utf8"))
      .filter((message) => message.includes(email));
  await expect.poll(() => readMessages().length).toBe(mailCount);
  return readMessages()
    .at(-1)
    .match(/(?<=\s)\d{6}(?=\.?\s)/)[0];
}

export async function registerAccount() {
  const login = createLogin();
  await postJson("/auth/signup", login);
  await postJson("/auth/verify", { ...login, code: await readMailedCode(login.email) });
  return login;
}

/** Opens the app with a stored token, as after a sign-in. */
export async function openSignedIn(page, login = MEMBER_LOGIN) {
  if (!sessionsByEmail.has(login.email)) {
    sessionsByEmail.set(
      login.email,
      await (await postJson("/auth/signin", login)).json(),
    );
  }
  await page.goto("/status");
  await page.evaluate((session) => {
    const credentials = { ...session, issuedAt: new Date().toISOString() };
    localStorage.setItem("credentials", JSON.stringify(credentials));
    localStorage.setItem("settings.device", JSON.stringify({ isSignedIn: true }));
  }, sessionsByEmail.get(login.email));
  await page.goto("/");
}

export async function submitLogin(page, { email, password }, buttonName) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel(/^(New password|Password)$/).fill(password);
  await page.getByRole("button", { name: buttonName }).click();
}

export async function submitOnboarding(page) {
  await clickButton(page, "Continue");
  await page.getByRole("checkbox", { name: /^Calm/ }).click();
  await clickButton(page, "Continue");
  await page.getByRole("checkbox", { name: /not medical care/ }).click();
  await clickButton(page, "Begin");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Opens Home for a member with no entries. */
export async function openHome(page, login = MEMBER_LOGIN) {
  await openSignedIn(page, login);
  await submitOnboarding(page);
}
