import { screen } from "@testing-library/react-native";
import { countDreams } from "../../../db/dreams";
import { reserveQuota } from "../../../services/billing/quota";
import { DESCRIPTION } from "../../support/dreamData";
import { server } from "../../support/fixtures";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  simulateEvent,
} from "../../support/renderApp";
import { INTERPRET_ROUTE, INTERPRETATION } from "../../support/server/dreamRoutes";
import {
  createErrorResponse,
  createPendingResponse,
} from "../../support/server/responses";
import { createTestAccount } from "../../support/testAccount";

const SECTIONS = [
  "Symbols",
  "Emotional themes",
  "Links to waking life",
  "Questions to reflect on",
];

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

describe("interpreting a new dream", () => {
  async function interpretNewDream() {
    const app = await renderApp({ route: "/dreams" });
    await pressControl("Log a dream");
    await enterText("What happened?", DESCRIPTION);
    await pressControl("Interpret");
    return app;
  }

  it("acceptance 5: the week's first interpretation shows all four sections", async () => {
    await interpretNewDream();

    for (const name of SECTIONS) {
      expect(await screen.findByRole("heading", { name })).toBeVisible();
    }
  });

  it("acceptance 5: a second dream in the same week is saved and opens the paywall", async () => {
    await interpretNewDream();

    const app = await interpretNewDream();

    expect(app.getPathname()).toBe("/paywall");
    expect(countDreams(account.db)).toBe(2);
    expect(server.getRequests(INTERPRET_ROUTE)).toHaveLength(1);
  });

  it("continues after a purchase at the limit", async () => {
    reserveQuota(account, "interpretation").commit();
    await interpretNewDream();

    await pressControl(/^Subscribe/);

    expect(await screen.findByText(INTERPRETATION.wakingLinks)).toBeVisible();
  });

  it("shows a skeleton while pending", async () => {
    server.respondOnce(INTERPRET_ROUTE, createPendingResponse);

    await interpretNewDream();

    expect(screen.getByRole("progressbar", { name: "Interpreting" })).toBeVisible();
  });

  it("finishes after the user leaves the screen", async () => {
    const response = Promise.withResolvers();
    server.respondOnce(INTERPRET_ROUTE, () => response.promise);
    await interpretNewDream();
    await pressControl("Back");

    await simulateEvent(() => response.resolve(Response.json(INTERPRETATION)));

    expect(await screen.findByText("Interpreted")).toBeVisible();
  });

  it("succeeds on Retry after a failure, within the free limit", async () => {
    server.respondOnce(INTERPRET_ROUTE, () =>
      createErrorResponse(503, "model_unavailable"),
    );
    await interpretNewDream();

    await pressControl("Retry");

    expect(await screen.findByText(INTERPRETATION.wakingLinks)).toBeVisible();
  });

  it("offers Retry after a timeout", async () => {
    server.respondOnce(INTERPRET_ROUTE, createPendingResponse);
    await interpretNewDream();

    await advanceTime(40_000);

    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  it("offers Retry after the app is killed while pending", async () => {
    server.respondOnce(INTERPRET_ROUTE, createPendingResponse);
    const app = await interpretNewDream();

    await renderApp({ route: app.getPathname() });

    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });
});
