import { screen } from "@testing-library/react-native";
import {
  addDream,
  addInterpretation,
  addListeningTime,
  addMoodTag,
} from "../../support/dreamData";
import { phone } from "../../support/fixtures";
import { pressControl, renderApp } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
  phone.networkMonitor.set(false);
});

describe("with too little data", () => {
  it("says that there are no entries", async () => {
    await renderApp({ route: "/dreams" });

    await pressControl("Patterns");

    expect(screen.getByText("Not enough to go on yet")).toBeVisible();
  });

  it("draws no mood chart from one tag", async () => {
    addMoodTag(account, 2, new Date());

    await renderApp({ route: "/patterns" });

    expect(screen.getByText(/^Not enough mood tags yet/)).toBeVisible();
  });

  it("gives only the average for tags from one day", async () => {
    for (const mood of [1, 2, 3]) addMoodTag(account, mood, new Date());

    await renderApp({ route: "/patterns" });

    expect(screen.getByText(/^On average low, from 3 mood tags/)).toBeVisible();
    expect(screen.queryByRole("img", { name: /^Mood over time/ })).toBeNull();
  });
});

describe("with entries, offline", () => {
  beforeEach(() => {
    addInterpretation(account, addDream(account, { wakeEmotion: "calm" }));
    addDream(account, {
      title: "The corridor",
      dreamDate: "2026-12-20",
      wakeEmotion: "fear",
      tags: ["doors"],
    });
    addDream(account, {
      title: "The gate",
      dreamDate: "2026-06-01",
      wakeEmotion: "fear",
      tags: ["the door"],
    });
    addMoodTag(account, 1, new Date(2027, 0, 4, 8));
    addMoodTag(account, 3, new Date(2027, 0, 4, 22));
    addMoodTag(account, 5, new Date(2027, 0, 7, 12));
    addListeningTime(account, 600, new Date(2027, 0, 5, 7));
  });

  it.each([
    "Mood over time. 4 Jan: low. 7 Jan: bright",
    "Emotions on waking. Calm: 1 of 2. Fear: 1 of 2",
    "Minutes listened. 5 Jan: 10 minutes",
  ])("has a chart with the text equivalent: %s", async (name) => {
    await renderApp({ route: "/patterns" });

    expect(screen.getByRole("img", { name })).toBeVisible();
  });

  it("opens the week from Home", async () => {
    await renderApp();

    await pressControl("Your week, 1 dream · 10 minutes");

    expect(screen.getByRole("radio", { name: "Week" })).toBeChecked();
  });

  it("counts older dreams in the year", async () => {
    await renderApp({ route: "/patterns" });

    await pressControl("Year", "radio");

    expect(screen.getByRole("button", { name: "Door, 3 dreams" })).toBeVisible();
  });

  it("opens the period's dreams for a symbol", async () => {
    await renderApp({ route: "/patterns" });

    await pressControl("Door, 2 dreams");

    expect(screen.getByText("One more room")).toBeVisible();
    expect(screen.getByText("The corridor")).toBeVisible();
    expect(screen.queryByText("The gate")).toBeNull();
  });

  it("opens the whole journal's dreams for a symbol on Dream detail", async () => {
    await renderApp({ route: "/dreams" });
    await pressControl(/^The gate/);

    await pressControl("Door, all dreams");

    expect(screen.getByText(/your whole journal/)).toBeVisible();
    expect(screen.getByRole("button", { name: /^The gate/ })).toBeVisible();
  });

  it("opens the period's dreams for an emotion", async () => {
    await renderApp({ route: "/patterns" });

    await pressControl("Fear, 1 dream");

    expect(screen.getByText("The corridor")).toBeVisible();
    expect(screen.queryByText("One more room")).toBeNull();
  });

  it("keeps a symbol's list after its referenced dream is deleted", async () => {
    await renderApp({ route: "/patterns" });
    await pressControl("Door, 2 dreams");
    await pressControl(/^One more room/);

    await pressControl("Delete dream");
    await pressControl("Delete dream");

    expect(screen.getByRole("heading", { name: "Door" })).toBeVisible();
    expect(screen.queryByText("One more room")).toBeNull();
  });

  it("shows no dreams for invalid route parameters", async () => {
    await renderApp({ route: "/patterns/dreams?emotion=unknown" });

    expect(screen.getByText("No dreams to show")).toBeVisible();
  });
});
