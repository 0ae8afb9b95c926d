import { screen } from "@testing-library/react-native";
import { phone } from "../../support/fixtures";
import {
  advanceTime,
  pressControl,
  renderApp,
  setLifecycleState,
  simulateEvent,
} from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

beforeEach(async () => {
  await createTestAccount();
  phone.networkMonitor.set(false);
  await renderApp({ route: "/breathe" });
});

it("announces each phase to the screen reader", async () => {
  await pressControl("Begin");

  await advanceTime(4000);
  await advanceTime(6000);

  expect(phone.accessibility.announce.mock.calls.flat()).toEqual([
    "Breathe in",
    "Breathe out",
    "Breathe in",
  ]);
});

it("plays one haptic for each phase", async () => {
  await pressControl("Begin");

  await advanceTime(2000);
  await advanceTime(2000);

  expect(phone.haptics.playImpact).toHaveBeenCalledTimes(2);
});

it.each([
  ["3 minutes", "3:00 left"],
  ["5 minutes", "5:00 left"],
])("counts down from %s", async (durationLabel, expectedText) => {
  await pressControl(durationLabel, "radio");

  await pressControl("Begin");

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("finishes after one minute by default", async () => {
  await pressControl("Begin");

  await advanceTime(60_000);

  expect(screen.getByText(/That was 6 slow breaths/)).toBeVisible();
});

it("starts from the beginning after a finished session", async () => {
  await pressControl("Begin");
  await advanceTime(60_000);

  await pressControl("Breathe again");
  await pressControl("Begin");

  expect(screen.getByText("1:00 left")).toBeVisible();
});

it("pauses when the app leaves the foreground", async () => {
  await pressControl("Begin");

  await setLifecycleState("background");
  await advanceTime(60_000);
  await setLifecycleState("active");

  expect(screen.getByText("Paused")).toBeVisible();
});

it("resumes from the start of the interrupted breath", async () => {
  await pressControl("Begin");
  await advanceTime(17_000);
  await pressControl("Pause");

  await pressControl("Resume");

  expect(screen.getByText("0:50 left")).toBeVisible();
});

it("counts the seconds of a phase under Reduce Motion", async () => {
  await simulateEvent(() => phone.reduceMotion.set(true));
  await pressControl("Begin");

  await advanceTime(2000);

  expect(screen.getByText("3", { includeHiddenElements: true })).toBeOnTheScreen();
});
