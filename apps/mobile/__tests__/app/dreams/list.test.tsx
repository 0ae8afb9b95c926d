import { screen } from "@testing-library/react-native";
import { addDream, addInterpretation } from "../../support/dreamData";
import { renderApp } from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

it("groups the dreams by month", async () => {
  for (const dreamDate of ["2026-12-20", "2027-01-06", "2027-01-02"]) {
    addDream(account, { dreamDate });
  }

  await renderApp({ route: "/dreams" });

  expect(screen.getAllByRole("heading").flatMap(({ children }) => children)).toEqual([
    "Dreams",
    "January",
    "December 2026",
  ]);
});

it("labels a dream with its date, emotion and badges", async () => {
  addInterpretation(account, addDream(account, { recurring: true }));

  await renderApp({ route: "/dreams" });

  expect(screen.getByRole("button", { name: /^One more room/ })).toHaveAccessibleName(
    "One more room, Wed 6 Jan, Confusion, Interpreted, Recurring",
  );
});

it("shows no badge for a failed interpretation", async () => {
  addInterpretation(account, addDream(account), { status: "failed" });

  await renderApp({ route: "/dreams" });

  expect(screen.getByRole("button", { name: /^One more room/ })).not.toHaveTextContent(
    /Interpreted/,
  );
});
