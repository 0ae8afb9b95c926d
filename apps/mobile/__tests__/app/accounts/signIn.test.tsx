import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import {
  acceptNoticeAndBegin,
  enterCode,
  requestPasswordReset,
  skipToRhythmStep,
  submitSignIn,
} from "../../support/accountSteps";
import { storeConversation } from "../../support/conversations";
import { phone, server, START_TIME } from "../../support/fixtures";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setOnline,
  simulateEvent,
} from "../../support/renderApp";
import {
  createCaptivePortalResponse,
  createPendingResponse,
} from "../../support/server/responses";
import { createTestAccount, MEMBER } from "../../support/testAccount";

const NEW_PASSWORD = "a new long password";
const REFUSAL_MESSAGE = "That email and password don't match.";

let app;

describe("sign-in", () => {
  beforeEach(async () => {
    server.auth.addUser(MEMBER);
    app = await renderApp();
    await pressControl("Sign in");
  });

  it("ignores the case and surrounding spaces of the email address", async () => {
    await submitSignIn({ ...MEMBER, email: " Member@Example.com " });

    expect(app.getAccount().email).toBe(MEMBER.email);
  });

  it("shows an inline error for a wrong password", async () => {
    await submitSignIn({ ...MEMBER, password: "wrong" });

    expect(screen.getByText(REFUSAL_MESSAGE)).toBeVisible();
  });

  it("says Offline without a connection", async () => {
    await setOnline(false);

    await submitSignIn();

    expect(screen.getByText(/^Offline/)).toBeVisible();
  });

  it("names the network when a captive portal answers", async () => {
    server.respondOnce("POST /auth/signin", createCaptivePortalResponse);

    await submitSignIn();

    expect(screen.getByText(/This network may need you to sign in/)).toBeVisible();
  });

  it("ignores the return key while a request is pending", async () => {
    server.respondOnce("POST /auth/signin", createPendingResponse);
    await submitSignIn();

    await fireEvent(screen.getByLabelText("Password"), "submitEditing");
    await advanceTime(100);

    expect(server.getRequests("POST /auth/signin")).toHaveLength(1);
  });

  it("reveals the password on request", async () => {
    await pressControl("Show password");

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
  });

  it("signs in after a password reset for the typed address", async () => {
    await enterText("Email", MEMBER.email);

    await requestPasswordReset(NEW_PASSWORD);
    await enterCode();

    const [{ body }] = server.getRequests("POST /auth/password-reset/confirm");
    expect(body.password).toBe(NEW_PASSWORD);
    expect(app.getAccount().email).toBe(MEMBER.email);
  });

  it("goes back one password reset step on Android's back button", async () => {
    await enterText("Email", MEMBER.email);
    await requestPasswordReset(NEW_PASSWORD);

    await simulateEvent(phone.backButton.press);

    expect(screen.getByRole("heading", { name: "Reset your password" })).toBeVisible();
  });
});

describe("after sign-out", () => {
  beforeEach(async () => {
    storeConversation(await createTestAccount({ displayName: "Ana" }), ["I feel stuck"]);
    app = await renderApp({ route: "/companion" });
    await pressControl("Profile", "tab");
    await pressControl("Sign out");
    await pressControl("Sign out");
    await pressControl("Sign in");
  });

  it("keeps the account's data for the next sign-in", async () => {
    await submitSignIn();

    expect(await screen.findByText("Good morning, Ana")).toBeVisible();
    expect(await screen.findByText("I feel stuck")).toBeVisible();
  });

  it("shows a second account nothing of the first", async () => {
    await submitSignIn(server.auth.addUser({ ...MEMBER, email: "second@example.com" }));
    await skipToRhythmStep();
    await acceptNoticeAndBegin();

    await pressControl("Companion", "tab");

    expect(await screen.findByText("Start your first reflection.")).toBeVisible();
    expect(
      screen.queryByText(/I feel stuck|Ana/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe("with an expired token", () => {
  beforeEach(async () => {
    await createTestAccount();
    jest.setSystemTime(addDays(START_TIME, 31));
    server.auth.expireTokens();
    app = await renderApp({ route: "/profile" });
    await pressControl("Sign in");
  });

  it("returns to the previous screen with a new token after the password", async () => {
    await enterText("Password", MEMBER.password);

    await pressControl("Continue");

    expect(app.getPathname()).toBe("/profile");
    expect(screen.queryByText(/Your sign-in has expired/)).toBeNull();
  });

  it("returns to the previous screen with a new token after a password reset", async () => {
    await requestPasswordReset(NEW_PASSWORD);

    await enterCode();

    expect(app.getPathname()).toBe("/profile");
    expect(screen.queryByText(/Your sign-in has expired/)).toBeNull();
  });

  it("stays on the form after a wrong password", async () => {
    await enterText("Password", "wrong");

    await pressControl("Continue");

    expect(screen.getByText(REFUSAL_MESSAGE)).toBeVisible();
  });

  it("keeps the account open when the user goes back", async () => {
    await pressControl("Back");

    expect(screen.getByText(/Your sign-in has expired/)).toBeVisible();
  });
});
