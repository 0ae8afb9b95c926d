import { screen } from "@testing-library/react-native";
import {
  acceptNoticeAndBegin,
  enterCode,
  skipToRhythmStep,
  submitSignUp,
} from "../../support/accountSteps";
import { phone, server } from "../../support/fixtures";
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
  simulateEvent,
} from "../../support/renderApp";
import { createErrorResponse } from "../../support/server/responses";
import { MEMBER } from "../../support/testAccount";

let app;

beforeEach(async () => {
  app = await renderApp();
  await pressControl("Create an account");
});

it("acceptance 1: sign-up and onboarding lead to the hour's suggestion and empty lists", async () => {
  await submitSignUp();
  await enterCode();
  await skipToRhythmStep();
  await acceptNoticeAndBegin();

  expect(await screen.findByText("For your morning")).toBeVisible();
  await pressControl("Companion", "tab");
  expect(await screen.findByText("Start your first reflection.")).toBeVisible();
  await pressControl("Dreams", "tab");
  expect(await screen.findByText("Your dream journal is empty.")).toBeVisible();
});

describe("the form", () => {
  it.each([
    [{ email: "" }, "Enter your email address"],
    [{ email: "member@example" }, "Enter an address like you@example.com"],
    [{ password: "x".repeat(129) }, "At most 128 characters"],
  ])("refuses invalid input %# with an inline error", async (changes, expected) => {
    await submitSignUp({ ...MEMBER, ...changes });

    expect(screen.getByText(expected)).toBeVisible();
    expect(server.getRequests("POST /auth/signup")).toEqual([]);
  });

  it("says Offline without a connection", async () => {
    await setOnline(false);

    await submitSignUp();

    expect(screen.getByText(/^Offline/)).toBeVisible();
  });

  it("names the delay when the daily limit on codes is reached", async () => {
    server.respondOnce("POST /auth/signup", () =>
      createErrorResponse(429, "rate_limited", { "Retry-After": "7200" }),
    );

    await submitSignUp();

    expect(screen.getByText("Too many tries. Try again in 2 hours.")).toBeVisible();
  });

  it.each([
    ["Terms of use", "/legal/terms"],
    ["Privacy policy", "/legal/privacy"],
  ])("links to %s", async (label, expected) => {
    await pressControl(label);

    expect(app.getPathname()).toBe(expected);
  });
});

describe("code entry", () => {
  beforeEach(() => submitSignUp());

  it("submits a code that is pasted with surrounding text", async () => {
    await enterCode("Your Stillmere code is 482 917.");

    expect(app.getPathname()).toBe("/name");
  });

  it("does not submit five digits", async () => {
    await enterCode("48291");

    expect(server.getRequests("POST /auth/verify")).toEqual([]);
  });

  it("shows an inline error for a wrong code", async () => {
    await enterCode("000000");

    expect(screen.getByText(/^That code doesn't match/)).toBeVisible();
  });

  it("verifies a code that was entered offline after reconnecting", async () => {
    await setOnline(false);
    await enterCode();
    await setOnline(true);

    await pressControl("Verify");

    expect(app.getPathname()).toBe("/name");
  });

  it("keeps the form's values after Android's back button", async () => {
    await simulateEvent(phone.backButton.press);

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(MEMBER.email);
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(MEMBER.password);
  });

  it("counts time in the background towards the resend delay", async () => {
    jest.setSystemTime(Date.now() + 17_000);

    await advanceTime(1000);

    expect(screen.getByText("You can ask for a new code in 0:42")).toBeVisible();
  });

  it("sends a new code on request after 60 seconds", async () => {
    await advanceTime(61_000);

    await pressControl("Send a new code");

    expect(server.getRequests("POST /auth/signup")).toHaveLength(2);
    expect(screen.getByText("You can ask for a new code in 1:00")).toBeVisible();
  });
});

describe("signing up again within the resend interval", () => {
  beforeEach(async () => {
    await submitSignUp();
    await pressControl("Back");
  });

  it("accepts the first code when the password is unchanged", async () => {
    await submitSignUp();

    await enterCode();

    expect(app.getPathname()).toBe("/name");
  });

  it("sends a code for a changed password when the interval ends", async () => {
    await submitSignUp({ ...MEMBER, password: "another password" });

    await advanceTime(61_000);
    await screen.findByText(/^We sent a new code/);
    await enterCode();

    expect(app.getPathname()).toBe("/name");
  });

  it("offers a retry when the deferred request fails", async () => {
    await submitSignUp();
    await setOnline(false);

    await advanceTime(61_000);

    expect(await screen.findByText(/^Offline/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Send a new code" })).toBeVisible();
  });
});
