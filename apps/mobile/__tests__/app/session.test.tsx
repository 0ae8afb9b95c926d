import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { phone, server, START_TIME } from "../support/fixtures";
import {
  pressControl,
  remountApp,
  renderApp,
  setOnline,
  simulateEvent,
} from "../support/renderApp";
import { createTestAccount } from "../support/testAccount";

async function signOut() {
  await pressControl("Sign out");
  await pressControl("Sign out");
}

describe("sign-out", () => {
  beforeEach(() => createTestAccount());

  it("returns to Welcome", async () => {
    const app = await renderApp({ route: "/profile" });

    await signOut();

    expect(app.getPathname()).toBe("/welcome");
  });

  it("revokes the token on the server", async () => {
    await renderApp({ route: "/profile" });

    await signOut();

    expect(server.getRequests("POST /auth/signout")).toHaveLength(1);
  });

  it("persists across a relaunch when the phone is offline", async () => {
    await renderApp({ route: "/profile" });
    await setOnline(false);

    await signOut();
    const app = await renderApp();

    expect(app.getPathname()).toBe("/welcome");
  });

  it("is cancelled by Android's back button", async () => {
    await renderApp({ route: "/profile" });
    await pressControl("Sign out");

    await simulateEvent(phone.backButton.press);

    expect(screen.queryByText("Sign out of Stillmere?")).toBeNull();
    expect(screen.getByRole("heading", { name: "Profile" })).toBeVisible();
  });
});

describe("token refresh", () => {
  beforeEach(() => createTestAccount());

  it.each([
    [6, 0],
    [8, 1],
  ])(
    "after %i days makes %i refresh calls over two launches",
    async (ageDays, expectedCount) => {
      jest.setSystemTime(addDays(START_TIME, ageDays));

      await renderApp();
      await renderApp();

      expect(server.getRequests("POST /auth/refresh")).toHaveLength(expectedCount);
    },
  );

  it("asks for sign-in without leaving the screen when the token has expired", async () => {
    jest.setSystemTime(addDays(START_TIME, 31));
    server.auth.expireTokens();

    const app = await renderApp({ route: "/profile" });

    expect(await screen.findByText(/Your sign-in has expired/)).toBeVisible();
    expect(app.getPathname()).toBe("/profile");
  });
});

it("opens no second connection when Android recreates the activity", async () => {
  await createTestAccount();
  const { runtime } = await renderApp();
  const openDatabase = jest.spyOn(phone.databaseStorage, "open");

  await remountApp(runtime);

  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  expect(openDatabase).not.toHaveBeenCalled();
});
