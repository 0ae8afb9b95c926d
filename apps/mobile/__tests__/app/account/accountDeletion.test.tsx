import { screen } from "@testing-library/react-native";
import { phone, server } from "../../support/fixtures";
import { enterText, pressControl, renderApp, setOnline } from "../../support/renderApp";
import { createErrorResponse } from "../../support/server/responses";
import { createTestAccount, MEMBER } from "../../support/testAccount";

describe("delete account", () => {
  let app;

  beforeEach(async () => {
    await createTestAccount();
    app = await renderApp({ route: "/profile" });
    await pressControl("Delete account");
  });

  it("acceptance 11: returns to Welcome, and the old credentials no longer sign in", async () => {
    await pressControl("Delete account");
    expect(app.getPathname()).toBe("/welcome");

    await pressControl("Sign in");
    await enterText("Email", MEMBER.email);
    await enterText("Password", MEMBER.password);
    await pressControl("Sign in");

    expect(await screen.findByText("That email and password don't match.")).toBeVisible();
  });

  it("says that store billing continues", () => {
    expect(
      screen.getByText("Store billing continues until you cancel."),
    ).toBeOnTheScreen();
  });

  it("offers an export that deletes nothing", async () => {
    await pressControl("Export my data first");

    expect(phone.documentExchange.sharedFiles).toHaveLength(1);
    expect(server.auth.hasUser(MEMBER.email)).toBe(true);
  });

  it("is unavailable offline, and says why", async () => {
    await setOnline(false);

    expect(screen.getByRole("button", { name: "Delete account" })).toBeDisabled();
    expect(screen.getByText(/Connect to delete your account/)).toBeOnTheScreen();
  });

  it("keeps the account open when the server does not confirm", async () => {
    server.respondOnce("DELETE /account", () =>
      createErrorResponse(500, "internal_error"),
    );

    await pressControl("Delete account");

    expect(screen.getByText(/your writing is still here/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/profile");
  });

  it("leads to sign-in when the token has expired", async () => {
    server.auth.expireTokens();

    await pressControl("Delete account");
    await pressControl("Sign in again");

    expect(app.getPathname()).toBe("/reauthenticate");
  });
});
