import { setHours } from "date-fns/setHours";
import { saveForOffline } from "../../../services/meditate/downloads";
import { chooseMeditationForLowMood } from "../../../services/meditate/suggestions";
import { phone, START_TIME } from "../../support/fixtures";
import { createAccountWithCatalogue } from "../../support/meditations";
import { MEDITATIONS } from "../../support/server/mediaRoutes";

describe("chooseMeditationForLowMood", () => {
  it.each([
    [9, "first-light"],
    [14, "three-minute-reset"],
    [19, "leaving-the-day"],
    [23, "drifting-off"],
  ])("at hour %i chooses %s", async (hour, expectedId) => {
    jest.setSystemTime(setHours(START_TIME, hour));
    const account = await createAccountWithCatalogue();

    expect(chooseMeditationForLowMood(account)).toBe(expectedId);
  });

  it("skips a meditation that fits the intentions but not a low mood", async () => {
    phone.billing.grantSubscription();
    const account = await createAccountWithCatalogue({ intentions: ["focus"] });

    expect(chooseMeditationForLowMood(account)).toBe("first-light");
  });

  it("falls back to a downloaded soundscape offline", async () => {
    const account = await createAccountWithCatalogue();
    await saveForOffline(account, MEDITATIONS.rainOnTheLake);

    phone.networkMonitor.set(false);

    expect(chooseMeditationForLowMood(account)).toBe("rain-on-the-lake");
  });

  it("returns null offline without downloads", async () => {
    const account = await createAccountWithCatalogue();

    phone.networkMonitor.set(false);

    expect(chooseMeditationForLowMood(account)).toBeNull();
  });
});
