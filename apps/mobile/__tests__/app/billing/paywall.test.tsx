import { screen } from "@testing-library/react-native";
import { unavailableBilling } from "../../../adapters/billing";
import { NO_ENTITLEMENT } from "../../../domain/billing/entitlement";
import { phone } from "../../support/fixtures";
import { advanceTime, pressControl, renderApp, setOnline } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

beforeEach(() => createTestAccount());

async function openPaywall() {
  const app = await renderApp({ route: "/profile" });
  await pressControl("See plans");
  const blockedAction = jest.fn();
  app.getAccount().stores.subscription.setState({ blockedAction });
  return { ...app, blockedAction };
}

describe("plans", () => {
  it("shows the store's prices and the yearly saving", async () => {
    phone.billing.setProducts([
      { id: "monthly", price: 10, currencyCode: "EUR", localizedPrice: "€10.00" },
      { id: "yearly", price: 90, currencyCode: "EUR", localizedPrice: "€90.00" },
    ]);

    await openPaywall();

    expect(
      screen.getByRole("radio", {
        name: "Yearly, €90.00 a year · €7.50 a month, Save 25%",
      }),
    ).toBeChecked();
    expect(screen.getByText("Save 25%")).toBeVisible();
  });

  it("states the renewal terms", async () => {
    await openPaywall();

    expect(
      screen.getByText("Renews until you cancel in your store account."),
    ).toBeVisible();
  });

  it("says that there are no plans in a build without a store adapter", async () => {
    phone.billing = unavailableBilling;

    await openPaywall();

    expect(screen.getByText("No plans are available")).toBeVisible();
  });

  it("loads the plans on a retry after a store failure", async () => {
    jest
      .spyOn(phone.billing, "getProducts")
      .mockRejectedValueOnce(new Error("Store error"));
    await openPaywall();

    await pressControl("Try again");

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("asks for a connection while offline", async () => {
    phone.networkMonitor.set(false);

    await openPaywall();

    expect(screen.getByText("Connect to see plans or restore a purchase.")).toBeVisible();
  });

  it("loads the plans when the connection returns", async () => {
    phone.networkMonitor.set(false);
    await openPaywall();

    await setOnline(true);

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("offers a subscriber no second purchase", async () => {
    phone.billing.grantSubscription();

    await renderApp({ route: "/paywall" });

    expect(screen.getByText("You're subscribed")).toBeVisible();
    expect(screen.queryByRole("radio")).toBeNull();
  });

  it.each([
    ["Terms", "Terms of use"],
    ["Privacy", "Privacy policy"],
  ])("links to %s", async (label, heading) => {
    await openPaywall();

    await pressControl(label);

    expect(screen.getByRole("heading", { name: heading })).toBeVisible();
  });
});

describe("purchase", () => {
  it("returns to the calling screen with the selected plan", async () => {
    const app = await openPaywall();

    await pressControl(/^Monthly/, "radio");
    await pressControl("Subscribe for £7.99 a month");

    expect(app.getPathname()).toBe("/profile");
    expect(screen.getByText("Monthly · until 8 Feb 2027")).toBeVisible();
  });

  it("runs the blocked action once", async () => {
    const app = await openPaywall();

    await pressControl(/^Subscribe/);

    expect(app.blockedAction).toHaveBeenCalledTimes(1);
  });

  it("discards the blocked action when the paywall is closed", async () => {
    const app = await openPaywall();
    await pressControl("Close");

    await pressControl("See plans");
    await pressControl(/^Subscribe/);

    expect(app.blockedAction).not.toHaveBeenCalled();
  });

  it.each([
    ["cancel", /^Purchase cancelled/],
    ["failure", /^The purchase didn't go through/],
    ["timeout", /^The store took too long/],
  ])("explains the outcome %s and allows another attempt", async (outcome, message) => {
    await openPaywall();
    phone.billing.setNextOutcome(outcome);

    await pressControl(/^Subscribe/);
    await advanceTime(60_000);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole("button", { name: /^Subscribe/ })).toBeEnabled();
  });

  it("disables both store actions while the store is working", async () => {
    await openPaywall();
    phone.billing.setNextOutcome("timeout");

    await pressControl(/^Subscribe/);

    expect(screen.getByRole("button", { name: /^Subscribe/ })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
  });

  it("keeps the plan being bought selected while the store is working", async () => {
    await openPaywall();
    phone.billing.setNextOutcome("timeout");
    await pressControl(/^Subscribe/);

    await pressControl(/^Monthly/, "radio");

    expect(screen.getByRole("radio", { name: /^Yearly/ })).toBeChecked();
  });

  it("explains a payment that awaits approval", async () => {
    jest.spyOn(phone.billing, "purchase").mockResolvedValue(NO_ENTITLEMENT);
    await openPaywall();

    await pressControl(/^Subscribe/);

    expect(screen.getByText(/waiting for approval/)).toBeVisible();
  });
});

describe("restore", () => {
  it("says when there is nothing to restore", async () => {
    await openPaywall();

    await pressControl("Restore purchases");

    expect(screen.getByText(/^Nothing to restore/)).toBeVisible();
  });

  it("says when the store fails", async () => {
    await openPaywall();
    phone.billing.setNextOutcome("failure");

    await pressControl("Restore purchases");

    expect(screen.getByText(/couldn't check your purchases/)).toBeVisible();
  });
});
