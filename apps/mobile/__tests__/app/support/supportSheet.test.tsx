import { screen } from "@testing-library/react-native";
import { openSupportSheet } from "../../../services/overlays";
import { phone } from "../../support/fixtures";
import {
  enterText,
  pressControl,
  renderApp,
  simulateEvent,
} from "../../support/renderApp";
import { createTestAccount } from "../../support/testAccount";

async function openSupport({ regionCode = "US", route = "/" } = {}) {
  phone.localization.getLocale.mockReturnValue({
    languageTag: "en-GB",
    regionCode,
    uses24HourClock: true,
  });
  const app = await renderApp({ route });
  await simulateEvent(() => openSupportSheet(app.runtime));
  return app;
}

async function selectRegion(name) {
  await pressControl(/^Numbers for/);
  await enterText("Country or region", name);
  await pressControl(new RegExp(`^${name},`), "radio");
}

beforeEach(() => createTestAccount());

describe("numbers", () => {
  it("dials the region's emergency number while offline", async () => {
    phone.networkMonitor.set(false);
    await openSupport({ regionCode: "AU" });

    await pressControl("Call emergency services · 000");

    expect(phone.linkOpener.openUrl).toHaveBeenCalledWith("tel:000");
  });

  it("dials the region's crisis line", async () => {
    await openSupport({ regionCode: "GB" });

    await pressControl(/^Call a crisis line/);

    expect(phone.linkOpener.openUrl).toHaveBeenCalledWith("tel:116123");
  });

  it("opens a text message to a line that accepts texts", async () => {
    await openSupport();

    await pressControl("Text 988");

    expect(phone.linkOpener.openUrl).toHaveBeenCalledWith("sms:988");
  });

  it("does not mention texts for a voice line", async () => {
    await openSupport({ regionCode: "GB" });

    expect(screen.getByText("Samaritans")).toBeOnTheScreen();
    expect(screen.queryByText(/\btext\b/i)).toBeNull();
  });

  it.each([null, "419", "NG"])(
    "offers 112 with a note for region %s",
    async (regionCode) => {
      await openSupport({ regionCode });

      expect(screen.getByText("Call emergency services · 112")).toBeOnTheScreen();
      expect(screen.getByText(/Your local number may differ/)).toBeOnTheScreen();
    },
  );

  it("links to findahelpline.com where no crisis line is listed", async () => {
    await openSupport({ regionCode: "IT" });

    await pressControl(/findahelpline\.com/);

    expect(phone.linkOpener.openUrl).toHaveBeenCalledWith("https://findahelpline.com");
  });

  it.each([
    ["911", "US", /^Call emergency/],
    ["988", "US", /^Call a crisis line/],
    ["findahelpline.com", "GB", "More helplines"],
  ])(
    "shows %s as selectable text when its link fails",
    async (address, regionCode, buttonName) => {
      phone.linkOpener.openUrl.mockResolvedValue(false);
      await openSupport({ regionCode });

      await pressControl(buttonName);

      expect(screen.getByText(address)).toHaveProp("selectable", true);
    },
  );
});

describe("region picker", () => {
  it("keeps the selected region across a relaunch", async () => {
    await openSupport();

    await selectRegion("Japan");
    await openSupport();

    expect(screen.getByText("Call emergency services · 119")).toBeOnTheScreen();
  });

  it("follows the device again after its own region is selected", async () => {
    await openSupport();
    await selectRegion("Japan");

    await selectRegion("United States");
    await openSupport({ regionCode: "GB" });

    expect(screen.getByText("Call emergency services · 999")).toBeOnTheScreen();
  });

  it("says when no region matches", async () => {
    await openSupport();
    await pressControl(/^Numbers for/);

    await enterText("Country or region", "Atlantis");

    expect(screen.getByText("No match")).toBeOnTheScreen();
  });

  it("returns to the sheet on Android's back button", async () => {
    await openSupport();
    await pressControl(/^Numbers for/);

    await simulateEvent(phone.backButton.press);

    expect(screen.getByText("Call emergency services · 911")).toBeOnTheScreen();
  });
});

describe("navigation", () => {
  it.each([
    ["/conversation/new", "Return to the chat"],
    ["/profile", "Close"],
  ])("closes over %s with %j", async (route, label) => {
    await openSupport({ route });

    await pressControl(label);

    expect(screen.queryByText("You deserve support right now")).toBeNull();
  });

  it("hides another open sheet from screen readers", async () => {
    const app = await renderApp({ route: "/profile" });
    await pressControl("Sign out");
    const otherSheetTitle = screen.getByText("Sign out of Stillmere?");

    await simulateEvent(() => openSupportSheet(app.runtime));

    expect(otherSheetTitle).not.toBeVisible();
  });

  it("opens the support plan", async () => {
    const app = await openSupport();

    await pressControl("My support plan");

    expect(app.getPathname()).toBe("/support-plan");
  });
});
