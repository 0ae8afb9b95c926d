import { screen } from "@testing-library/react-native";
import { PALETTES } from "../../../constants/palettes";
import { phone } from "../../support/fixtures";
import { enterText, pressControl, renderApp } from "../../support/renderApp";
import { createSampleAccount } from "../../support/sampleAccount";

async function searchFor(query) {
  await createSampleAccount();
  phone.networkMonitor.set(false);
  const app = await renderApp({ route: "/search" });
  await enterText("Search your writing", query);
  return app;
}

it("highlights the match while the word is still being typed", async () => {
  await searchFor("booksh");

  expect(await screen.findByText("bookshelf")).toHaveStyle({
    backgroundColor: PALETTES.lake.light.accentSoft,
  });
});

it("opens the conversation of a matching message", async () => {
  await searchFor("freezing");

  await pressControl(/Conversation · 2 Jan/);

  expect(await screen.findByText(/When did you last laugh like that/)).toBeVisible();
});

it("opens the dream of a matching interpretation", async () => {
  await searchFor("timetable");

  await pressControl(/Dream reflection/);

  expect(
    await screen.findByRole("heading", { name: "The wrong platform" }),
  ).toBeVisible();
});

it("says when nothing matches", async () => {
  await searchFor("zeppelin");

  expect(await screen.findByText("Nothing found")).toBeVisible();
});

it("returns to the introduction when the query is cleared", async () => {
  await searchFor("water");

  await pressControl("Clear");

  expect(await screen.findByText("Find something you wrote")).toBeVisible();
});
