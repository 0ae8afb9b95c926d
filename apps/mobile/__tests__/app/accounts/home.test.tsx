import { screen } from "@testing-library/react-native";
import { setHours } from "date-fns/setHours";
import { ARTWORK_COLORS } from "../../../constants/palettes";
import { storeConversation } from "../../support/conversations";
import { START_TIME } from "../../support/fixtures";
import {
  advanceTime,
  pressControl,
  renderApp,
  setLifecycleState,
  setOnline,
} from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount({ displayName: "Ana" });
});

it.each([
  [7, "Good morning, Ana", "For your morning", ARTWORK_COLORS.darkText],
  [14, "Good afternoon, Ana", "For your focus", ARTWORK_COLORS.darkText],
  [17, "Good evening, Ana", "For your evening", ARTWORK_COLORS.lightText],
  [22, "Time to rest, Ana", "For tonight", ARTWORK_COLORS.lightText],
])("shows the scene for hour %i", async (hour, greeting, overline, color) => {
  jest.setSystemTime(setHours(START_TIME, hour));

  await renderApp();

  expect(screen.getByRole("heading", { name: greeting })).toHaveStyle({ color });
  expect(screen.getByText(overline)).toBeVisible();
});

it("updates the greeting when the hour changes", async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 16, 59));
  await renderApp();

  await advanceTime(60_000);

  expect(screen.getByText("Good evening, Ana")).toBeVisible();
});

it("updates the date when the app returns on another day", async () => {
  await renderApp();
  await setLifecycleState("background");
  jest.setSystemTime(new Date(2027, 0, 9, 8));

  await setLifecycleState("active");

  expect(screen.getByText(/^Saturday,? 9 January$/)).toBeVisible();
});

it("continues the latest conversation", async () => {
  storeConversation(account, ["An earlier thought"]);
  jest.setSystemTime(setHours(START_TIME, 10));
  const { route } = storeConversation(account, ["A later thought"]);
  const app = await renderApp();

  await pressControl("Continue conversation, A later thought");

  expect(app.getPathname()).toBe(route);
});

it.each([
  [/^Start a conversation/, "/conversation/new"],
  [/^Log a dream/, "/dream/edit"],
])("leads from %s to %s", async (name, expected) => {
  const app = await renderApp();

  await pressControl(name);

  expect(app.getPathname()).toBe(expected);
});

it("says when the phone is offline", async () => {
  await renderApp();

  await setOnline(false);

  expect(screen.getByText("Offline. You can still read and write.")).toBeVisible();
});
