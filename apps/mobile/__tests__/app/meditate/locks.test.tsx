import { screen } from "@testing-library/react-native";
import {
  acceptNoticeAndBegin,
  skipToRhythmStep,
  submitSignIn,
} from "../../support/accountSteps";
import { phone } from "../../support/fixtures";
import { createAccountWithCatalogue, listSessionPlays } from "../../support/meditations";
import {
  pressControl,
  renderApp,
  setLifecycleState,
  simulateEvent,
} from "../../support/renderApp";

const PREMIUM_CARD = /^Set an Intention/;
const PREMIUM_AUDIO = { isPlaying: true, track: { title: "Set an Intention" } };

async function buyMonthlyPlan() {
  await pressControl(/^Monthly/, "radio");
  await pressControl(/^Subscribe/);
}

async function expirePlan() {
  await setLifecycleState("background");
  phone.billing.revokeSubscription();
  await setLifecycleState("active");
}

function reinstallApp() {
  phone.databaseStorage.databases.clear();
  phone.secureStorage.items.clear();
  phone.settingsStorage.items.clear();
  phone.billing.simulateReinstall();
}

describe("a member", () => {
  beforeEach(() => createAccountWithCatalogue());

  it("acceptance 8: buys the monthly plan from a premium card, and the meditation plays", async () => {
    const app = await renderApp({ route: "/meditate" });
    await pressControl(PREMIUM_CARD);

    await buyMonthlyPlan();

    expect(app.getPathname()).toBe("/player/set-an-intention");
    expect(phone.audioOutput.state).toMatchObject(PREMIUM_AUDIO);
  });

  it("hears nothing after closing the Paywall", async () => {
    const app = await renderApp({ route: "/meditate" });
    await pressControl(PREMIUM_CARD);

    await pressControl("Close");

    expect(app.getPathname()).toBe("/meditate");
    expect(phone.audioOutput.state.track).toBeNull();
  });

  it("can neither play nor download a premium meditation from a deep link", async () => {
    await renderApp({ route: "/player/set-an-intention" });

    expect(screen.queryByRole("button", { name: "Play" })).toBeNull();
    expect(screen.getByRole("button", { name: /^Download/ })).toBeDisabled();
  });

  it("unlocks a deep link with a purchase", async () => {
    await renderApp({ route: "/player/set-an-intention" });
    await pressControl("Unlock");

    await buyMonthlyPlan();

    expect(phone.audioOutput.state).toMatchObject(PREMIUM_AUDIO);
  });
});

describe("a subscriber", () => {
  beforeEach(async () => {
    phone.billing.grantSubscription();
    await createAccountWithCatalogue();
  });

  it("acceptance 10: restores after a reinstall, and the locks disappear", async () => {
    reinstallApp();
    await renderApp({ route: "/sign-in" });
    await submitSignIn();
    await skipToRhythmStep();
    await acceptNoticeAndBegin();
    await pressControl("Meditate", "tab");
    await pressControl(/Locked$/);

    await pressControl("Restore purchases");
    await pressControl("Minimise");

    expect(screen.getByRole("button", { name: PREMIUM_CARD })).toBeVisible();
    expect(screen.queryByRole("button", { name: /Locked$/ })).toBeNull();
  });

  it("finishes the current meditation after the plan lapses", async () => {
    const app = await renderApp({ route: "/meditate" });
    await pressControl(PREMIUM_CARD);
    await pressControl("Pause");

    await expirePlan();
    await pressControl("Play");
    await simulateEvent(() => phone.audioOutput.advanceSeconds(300));

    expect(listSessionPlays(app.getAccount())).toMatchObject([{ completed: true }]);
    expect(screen.queryByRole("button", { name: "Play again" })).toBeNull();
  });

  it("keeps a premium download behind the lock after the plan lapses", async () => {
    const app = await renderApp({ route: "/downloads" });
    await pressControl("Download Set an Intention");

    await expirePlan();
    await pressControl("Set an Intention, Locked, 0.1 MB");

    expect(app.getPathname()).toBe("/paywall");
  });
});
