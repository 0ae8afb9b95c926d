import { screen } from "@testing-library/react-native";
import { TABLES } from "../../../db/tables";
import { startDreamConversation } from "../../../services/companion/conversations";
import { addDream, addInterpretation } from "../../support/dreamData";
import { server } from "../../support/fixtures";
import { enterText, pressControl, renderApp, setOnline } from "../../support/renderApp";
import { INTERPRET_ROUTE, INTERPRETATION } from "../../support/server/dreamRoutes";
import { createErrorResponse } from "../../support/server/responses";
import { createTestAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

const listRows = (table) => account.db.select().from(TABLES[table]).all();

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

  describe("after a failed second request", () => {
    beforeEach(async () => {
      server.respondOnce(INTERPRET_ROUTE, () =>
        createErrorResponse(503, "model_unavailable"),
      );
      await editDream("What happened?", "The door led to a garden instead.", "Interpret");
    });

    it("keeps the interpretation, marked as outdated", () => {
      expect(screen.getByText(/written for the earlier text/)).toBeVisible();
      expect(screen.getByText(INTERPRETATION.wakingLinks)).toBeVisible();
    });

    it("can dismiss the failure", async () => {
      await pressControl("Keep the earlier one");

      expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
      expect(listRows("interpretations")).toMatchObject([{ status: "done" }]);
    });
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
    await pressControl("Delete dream");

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

  it("is shown again after going back from a related dream", async () => {
    addDream(account, { title: "The corridor", tags: ["Doors"] });
    await openDream();
    await pressControl(/^The corridor/);

    await pressControl("Back");

    expect(screen.getByRole("heading", { name: "One more room" })).toBeVisible();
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
