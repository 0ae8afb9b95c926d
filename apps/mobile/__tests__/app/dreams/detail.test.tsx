import { screen } from "@testing-library/react-native";
import { TABLES } from "../../../db/tables";
import { reserveQuota } from "../../../services/billing/quota";
import { startDreamConversation } from "../../../services/companion/conversations";
import { addDream, addInterpretation, DESCRIPTION } from "../../support/dreamData";
import { server } from "../../support/fixtures";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setOnline,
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

const listRows = (table) => account.db.select().from(TABLES[table]).all();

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
    expect(listRows("dreams")).toHaveLength(2);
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

describe("an interpreted dream", () => {
  let dream;

  beforeEach(() => {
    dream = addDream(account);
    addInterpretation(account, dream);
  });

  const openDream = () => renderApp({ route: `/dream/${dream.id}` });

  async function editDream(label, text, buttonName) {
    await openDream();
    await pressControl("Edit dream");
    await enterText(label, text);
    await pressControl(buttonName);
  }

  it("acceptance 6: discussing it opens a dream conversation that names its title", async () => {
    await openDream();

    await pressControl("Discuss with companion");

    expect(await screen.findByText(/your dream, “One more room”/)).toBeOnTheScreen();
    expect(listRows("conversations")).toMatchObject([
      { origin: "dream", dreamId: dream.id },
    ]);
  });

  it("marks the interpretation as outdated after the description changes", async () => {
    await editDream("What happened?", "The door led to a garden instead.", "Save");

    expect(screen.getByText(/written for the earlier text/)).toBeVisible();
    expect(screen.getByText(INTERPRETATION.wakingLinks)).toBeVisible();
  });

  it("does not mark the interpretation after only the title changes", async () => {
    await editDream("Title", "The bookshelf", "Save");

    expect(screen.getByRole("heading", { name: "The bookshelf" })).toBeVisible();
    expect(screen.queryByText(/written for the earlier text/)).toBeNull();
  });

  it("replaces the interpretation when the edited text is interpreted", async () => {
    const wakingLinks = "Something may be growing.";
    server.respondOnce(INTERPRET_ROUTE, () =>
      Response.json({ ...INTERPRETATION, wakingLinks }),
    );

    await editDream("What happened?", "The door led to a garden instead.", "Interpret");

    expect(await screen.findByText(wakingLinks)).toBeVisible();
    expect(listRows("interpretations")).toHaveLength(1);
  });

  it("is deleted with its interpretation, and its conversation stays", async () => {
    startDreamConversation(account, {
      dreamId: dream.id,
      dreamTitle: dream.title,
      question: null,
    });
    await renderApp({ route: "/dreams" });
    await pressControl(/^One more room/);

    await pressControl("Delete dream");
    await pressControl("Delete");

    expect(screen.getByText("Your dream journal is empty.")).toBeVisible();
    expect(listRows("interpretations")).toEqual([]);
    expect(listRows("conversations")).toMatchObject([{ dreamId: null }]);
  });

  it("lists only the other dreams that share a symbol", async () => {
    addDream(account, { title: "The corridor", tags: ["Doors"] });
    addDream(account, { title: "The orchard", tags: ["tree"] });

    await openDream();

    expect(await screen.findByText("The corridor")).toBeVisible();
    expect(screen.queryByText("The orchard")).toBeNull();
  });
});

it("disables Interpret on a saved dream while offline", async () => {
  await renderApp({ route: `/dream/${addDream(account).id}` });

  await setOnline(false);

  expect(screen.getByRole("button", { name: "Interpret" })).toBeDisabled();
  expect(screen.getByText(/^Offline/)).toBeVisible();
});

it.each(["/dream/unknown", "/dream/edit?id=unknown"])(
  "says that the dream at %s does not exist",
  async (route) => {
    await renderApp({ route });

    expect(screen.getByText("This dream isn't here")).toBeVisible();
  },
);
