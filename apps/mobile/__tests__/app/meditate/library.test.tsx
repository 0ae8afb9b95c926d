import { screen } from "@testing-library/react-native";
import { saveForOffline } from "../../../services/meditate/downloads";
import { phone, server } from "../../support/fixtures";
import { createAccountWithCatalogue } from "../../support/meditations";
import { pressControl, renderApp, setOnline } from "../../support/renderApp";
import { MEDITATIONS } from "../../support/server/mediaRoutes";
import { createCaptivePortalResponse } from "../../support/server/responses";
import { createTestAccount } from "../../support/testAccount";

function listCardTitles() {
  return screen
    .queryAllByRole("button", { name: /, (\d+ min|Loops|Connect to play)/ })
    .map((card) => card.props.accessibilityLabel.split(",")[0]);
}

describe("with a cached catalogue", () => {
  let account;

  beforeEach(async () => {
    account = await createAccountWithCatalogue();
  });

  it("filters by category", async () => {
    await renderApp({ route: "/meditate" });

    await pressControl("Morning", "radio");

    expect(listCardTitles()).toEqual(["First Light", "Set an Intention"]);
  });

  it("keeps a favourite across a relaunch", async () => {
    await renderApp({ route: "/player/drifting-off" });
    await pressControl("Add to favourites");
    await renderApp({ route: "/meditate" });

    await pressControl("Show favourites");

    expect(listCardTitles()).toEqual(["Drifting Off"]);
  });

  it("shows the empty state after the last favourite is removed", async () => {
    await renderApp({ route: "/player/drifting-off" });
    await pressControl("Add to favourites");
    await pressControl("Remove from favourites");
    await renderApp({ route: "/meditate" });

    await pressControl("Show favourites");

    expect(screen.getByText("No favourites here yet")).toBeVisible();
  });

  it("leads to Breathe", async () => {
    const app = await renderApp({ route: "/meditate" });

    await pressControl("Breathe");

    expect(app.getPathname()).toBe("/breathe");
  });

  it("plays a download after a cold start in flight mode", async () => {
    await saveForOffline(account, MEDITATIONS.firstLight);
    phone.networkMonitor.set(false);
    await renderApp({ route: "/meditate" });

    await pressControl("First Light, 5 min, Downloaded");

    expect(phone.audioOutput.state.isPlaying).toBe(true);
  });

  it("lists downloads first while offline", async () => {
    await saveForOffline(account, MEDITATIONS.rainOnTheLake);
    phone.networkMonitor.set(false);

    await renderApp({ route: "/meditate" });

    expect(listCardTitles()[0]).toBe("Rain on the Lake");
  });

  it('shows "Connect to play" offline for a meditation that is not downloaded', async () => {
    phone.networkMonitor.set(false);
    await renderApp({ route: "/meditate" });

    await pressControl("First Light, Connect to play");

    expect(screen.getByText("Connect to play")).toBeVisible();
  });

  it("leads from an unknown meditation to the library", async () => {
    const app = await renderApp({ route: "/player/unknown" });

    await pressControl("Go to Meditate");

    expect(app.getPathname()).toBe("/meditate");
  });
});

describe("without a cached catalogue", () => {
  beforeEach(async () => {
    phone.networkMonitor.set(false);
    await createTestAccount();
    await renderApp({ route: "/meditate" });
  });

  it("asks for a connection", () => {
    expect(screen.getByRole("heading", { name: "Connect to play" })).toBeVisible();
  });

  it("loads the library when the connection returns", async () => {
    await setOnline(true);

    expect(listCardTitles()).toContain("First Light");
  });

  it("loads the library on a retry after a captive portal answered", async () => {
    server.respondOnce("GET /media/catalogue", createCaptivePortalResponse);
    await setOnline(true);

    await pressControl("Try again");

    expect(listCardTitles()).toContain("First Light");
  });
});
