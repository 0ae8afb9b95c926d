import { screen } from "@testing-library/react-native";
import { PALETTES } from "../../../constants/palettes";
import { removeAllConversations } from "../../../services/companion/conversations";
import { createNumberedTexts, storeConversation } from "../../support/conversations";
import { addDream, addInterpretation } from "../../support/dreamData";
import { phone } from "../../support/fixtures";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { createSampleAccount } from "../../support/sampleAccount";

let account;

beforeEach(async () => {
  account = await createSampleAccount();
  phone.networkMonitor.set(false);
});

async function enterQuery(query) {
  await renderApp({ route: "/search" });
  await enterText("Search your writing", query);
}

describe("the excerpt", () => {
  it.each(["caf", "CAFE", '"café"', "café*", "-café", "café AND cake"])(
    "highlights the word that matches %s",
    async (query) => {
      addDream(account, { description: "A Café under water, and a cake." });

      await enterQuery(query);

      expect(await screen.findByText("Café")).toHaveStyle({
        backgroundColor: PALETTES.lake.light.accentSoft,
      });
    },
  );

  it("is the start of the description when only the title matches", async () => {
    await enterQuery("orchard");

    expect(await screen.findByText(/^Every tree had a different season/)).toBeVisible();
  });

  it("omits the markdown of a reply", async () => {
    storeConversation(account, ["Hello", "## A **zeppelin** drifts"]);

    await enterQuery("zeppelin");

    expect(await screen.findByText("A zeppelin drifts")).toBeVisible();
  });

  it("keeps the asterisks that the user typed", async () => {
    storeConversation(account, ["*sighs* A zeppelin again", "Go on."]);

    await enterQuery("zeppelin");

    expect(
      await screen.findByRole("button", { name: /, \*sighs\* A zeppelin again$/ }),
    ).toBeVisible();
  });
});

describe("a result", () => {
  it("opens a long conversation at the matching message", async () => {
    const texts = createNumberedTexts(200)
      .with(2, "A zeppelin")
      .with(3, "Where was it going?");
    storeConversation(account, texts);
    await enterQuery("zeppelin");

    await pressControl(/Conversation ·/);

    expect(await screen.findByText("Where was it going?")).toBeOnTheScreen();
  });

  it("opens the dream of a matching interpretation", async () => {
    await enterQuery("timetable");

    await pressControl(/Dream reflection/);

    expect(
      await screen.findByRole("heading", { name: "The wrong platform" }),
    ).toBeVisible();
  });

  it("disappears after its dream is edited", async () => {
    await enterQuery("bookshelf");
    await pressControl(/^One more room/);
    await pressControl("Edit dream");
    await enterText("What happened?", "The door led to a garden instead.");

    await pressControl("Save");
    await pressControl("Back");

    expect(screen.getByText("Nothing found")).toBeVisible();
  });

  it("disappears after its dream is deleted", async () => {
    await enterQuery("timetable");
    await pressControl(/Dream reflection/);

    await pressControl("Delete dream");
    await pressControl("Delete dream");

    expect(screen.getByText("Nothing found")).toBeVisible();
  });

  it("is not shown for a deleted conversation", async () => {
    removeAllConversations(account);

    await enterQuery("freezing");

    expect(await screen.findByText("Nothing found")).toBeVisible();
  });

  it("is not shown for an interpretation that a newer one hides", async () => {
    const dream = addDream(account);
    addInterpretation(account, dream);
    addInterpretation(account, dream, {
      wakingLinks: "A zeppelin",
      createdAt: "2026-01-01T00:00:00.000Z",
    });

    await enterQuery("zeppelin");

    expect(await screen.findByText("Nothing found")).toBeVisible();
  });
});

it("counts the results from messages, dreams and interpretations", async () => {
  await enterQuery("deadline");

  expect(await screen.findByRole("heading", { name: "3 results" })).toBeVisible();
});

it("says when older results are omitted", async () => {
  storeConversation(account, Array(102).fill("A zeppelin"));

  await enterQuery("zeppelin");

  expect(await screen.findByText("The newest 100 results")).toBeVisible();
});

it("returns to the introduction when the query is cleared", async () => {
  await enterQuery("water");

  await pressControl("Clear");

  expect(await screen.findByText("Find something you wrote")).toBeVisible();
});

it("searches again after a failed read", async () => {
  jest.spyOn(phone.searchIndex, "createMatchCondition").mockImplementationOnce(() => {
    throw new Error("disk I/O error");
  });
  await enterQuery("bookshelf");

  await pressControl("Try again");

  expect(await screen.findByText("1 result")).toBeVisible();
});
