import { screen } from "@testing-library/react-native";
import { saveForOffline } from "../../../services/meditate/downloads";
import {
  renderNewConversation,
  selectMood,
  sendMessage,
} from "../../support/conversationScreen";
import { addDream, addMoodTag } from "../../support/dreamData";
import { phone, server, START_TIME } from "../../support/fixtures";
import { createAccountWithCatalogue } from "../../support/meditations";
import {
  pressControl,
  renderApp,
  setOnline,
  simulateEvent,
} from "../../support/renderApp";
import { MEDITATIONS } from "../../support/server/mediaRoutes";
import { createPendingResponse } from "../../support/server/responses";
import { createTestAccount } from "../../support/testAccount";

const SUGGESTION = /^For your morning/;

function getSuggestionCard() {
  return screen.getByRole("button", { name: SUGGESTION });
}

describe("the suggestion for a subscriber who chose focus", () => {
  let account;

  beforeEach(async () => {
    phone.billing.grantSubscription();
    account = await createAccountWithCatalogue({ intentions: ["focus"] });
  });

  it("follows the intention", async () => {
    await renderApp();

    expect(getSuggestionCard()).toHaveAccessibleName(/Set an Intention.*you chose focus/);
  });

  it("follows last night's waking emotion", async () => {
    addDream(account, { dreamDate: "2027-01-08", wakeEmotion: "joy" });

    await renderApp();

    expect(getSuggestionCard()).toHaveAccessibleName(/you woke joyful/);
  });

  it("follows a low mood", async () => {
    addMoodTag(account, 1, START_TIME);

    await renderApp();

    expect(getSuggestionCard()).toHaveAccessibleName(/First Light.*you've felt low/);
  });

  it("changes once it has been played", async () => {
    await renderApp();
    await pressControl(SUGGESTION);

    await simulateEvent(() => phone.audioOutput.advanceSeconds(300));
    await pressControl("Done");

    expect(getSuggestionCard()).toHaveAccessibleName(/First Light/);
  });
});

describe("the suggestion for a member who chose focus", () => {
  let account;

  beforeEach(async () => {
    account = await createAccountWithCatalogue({ intentions: ["focus"] });
  });

  it("skips the better match that is locked", async () => {
    await renderApp();

    expect(getSuggestionCard()).toHaveAccessibleName(/First Light/);
  });

  it("is a download while offline", async () => {
    await saveForOffline(account, MEDITATIONS.rainOnTheLake);
    await renderApp();

    await setOnline(false);

    expect(getSuggestionCard()).toHaveAccessibleName(/Rain on the Lake/);
  });

  it("leads to Breathe when nothing can be played", async () => {
    const app = await renderApp();
    await setOnline(false);

    await pressControl(SUGGESTION);

    expect(app.getPathname()).toBe("/breathe");
  });
});

it("shows the suggestion's overline while the first catalogue loads", async () => {
  server.respondOnce("GET /media/catalogue", createPendingResponse);
  await createTestAccount();
  server.respondOnce("GET /media/catalogue", createPendingResponse);

  await renderApp();

  expect(screen.getByText("For your morning")).toBeVisible();
  expect(screen.queryByRole("button", { name: SUGGESTION })).toBeNull();
});

describe("an offer in a conversation", () => {
  beforeEach(async () => {
    await createAccountWithCatalogue();
    await renderNewConversation();
    await selectMood("Low");
    await sendMessage("Today was hard");
  });

  it("plays its meditation", async () => {
    await pressControl(/^If it would help, First Light/);

    expect(phone.audioOutput.state.isPlaying).toBe(true);
  });

  it("asks for a connection once the phone is offline", async () => {
    await setOnline(false);

    expect(screen.getByText("5 min · Connect to play")).toBeVisible();
  });
});
