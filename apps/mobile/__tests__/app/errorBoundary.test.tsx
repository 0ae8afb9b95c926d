import { screen } from "@testing-library/react-native";
import { phone } from "../support/fixtures";
import {
  pressControl,
  renderApp,
  setLifecycleState,
  simulateEvent,
} from "../support/renderApp";
import { createTestAccount } from "../support/testAccount";

/** An invalid `languageTag` makes every screen that formats a date or an hour throw. */
function setLanguageTag(languageTag) {
  const locale = phone.localization.getLocale();
  phone.localization.getLocale.mockReturnValue({ ...locale, languageTag });
}

beforeEach(async () => {
  await createTestAccount();
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
});

describe("a render error in a route", () => {
  beforeEach(() => setLanguageTag("not a language tag"));

  it("is reported", async () => {
    await renderApp();

    expect(phone.crashReporter.recordError).toHaveBeenCalledTimes(1);
  });

  it("is cleared by a retry once its cause is gone", async () => {
    await renderApp();
    setLanguageTag("en-GB");
    await setLifecycleState("active");

    await pressControl("Try again");

    expect(screen.getByText("Good morning")).toBeVisible();
  });

  it("leaves the other tabs usable", async () => {
    await renderApp();
    await screen.findByText("Something went wrong");

    await pressControl("Dreams", "tab");

    expect(await screen.findByText("Your dream journal is empty.")).toBeVisible();
  });

  it("leaves a way back from a pushed screen", async () => {
    const app = await renderApp({ route: "/settings/rhythm" });
    await screen.findByText("Something went wrong");

    await pressControl("Back");

    expect(app.getPathname()).toBe("/");
  });
});

it("shows the crash screen after a render error outside the routes", async () => {
  const { runtime } = await renderApp();
  const unrenderableToast = { text: {} };

  await simulateEvent(() =>
    runtime.stores.overlay.setState({ toast: unrenderableToast }),
  );

  expect(screen.getByText("Something went wrong")).toBeVisible();
});
