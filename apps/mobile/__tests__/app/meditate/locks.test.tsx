import { screen } from "@testing-library/react-native";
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

describe("a member", () => {
  beforeEach(() => createAccountWithCatalogue());

  it("acceptance 8: buys the monthly plan from a premium card, and the meditation plays", async () => {
    const app = await renderApp({ route: "/meditate" });
    await pressControl(PREMIUM_CARD);

    await buyMonthlyPlan();

    expect(app.getPathname()).toBe("/player/set-an-intention");
    expect(phone.audioOutput.state).toMatchObject(PREMIUM_AUDIO);
  });

  it("gets no playback after closing the Paywall", async () => {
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
