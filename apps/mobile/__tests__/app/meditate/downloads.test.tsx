import { screen } from "@testing-library/react-native";
import { saveForOffline } from "../../../services/meditate/downloads";
import { phone, server } from "../../support/fixtures";
import {
  createAccountWithCatalogue,
  listDownloadedNames,
} from "../../support/meditations";
import { pressControl, renderApp, simulateEvent } from "../../support/renderApp";
import { createMeditation, MEDITATIONS } from "../../support/server/mediaRoutes";
import {
  createCaptivePortalResponse,
  createPendingResponse,
} from "../../support/server/responses";

let account;

beforeEach(async () => {
  account = await createAccountWithCatalogue();
});

describe("the Downloads screen", () => {
  it("downloads ahead of time without playing", async () => {
    await renderApp({ route: "/profile" });
    await pressControl("Downloads, None");

    await pressControl("Download Rain on the Lake");

    expect(screen.getByText("On this phone · 0.1 MB")).toBeVisible();
    expect(phone.audioOutput.state.track).toBeNull();
  });

  it.each([
    ["Remove download of First Light", ["rain-on-the-lake.v1.audio.m4a"]],
    ["Remove all", []],
  ])('deletes the files after "%s" is confirmed', async (buttonName, expectedNames) => {
    await saveForOffline(account, MEDITATIONS.firstLight);
    await saveForOffline(account, MEDITATIONS.rainOnTheLake);
    await renderApp({ route: "/downloads" });

    await pressControl(buttonName);
    await pressControl("Remove");

    expect(listDownloadedNames()).toEqual(expectedNames);
  });
});

describe("the Player", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ route: "/meditate" });
  });

  it("shows the progress of the download", async () => {
    server.respondOnce("GET /media/file", createPendingResponse);
    await pressControl(/^Rain on the Lake/);

    await simulateEvent(() => phone.fileStorage.latestRequest.onProgress(800));

    expect(screen.getByText("Downloading · 40%")).toBeVisible();
  });

  it("offers Play again after the download is cancelled", async () => {
    server.respondOnce("GET /media/file", createPendingResponse);
    await pressControl(/^Rain on the Lake/);

    await pressControl("Cancel download of Rain on the Lake");

    expect(screen.getByRole("button", { name: "Play" })).toBeEnabled();
  });

  it("announces a failed download to the screen reader", async () => {
    server.respondOnce("GET /media/file", createCaptivePortalResponse);

    await pressControl(/^Rain on the Lake/);

    expect(phone.accessibility.announce).toHaveBeenCalledWith(
      expect.stringContaining("This didn't play"),
    );
  });

  it("plays on a retry after the download failed", async () => {
    server.respondOnce("GET /media/file", createCaptivePortalResponse);
    await pressControl(/^Rain on the Lake/);

    await pressControl("Try again");

    expect(phone.audioOutput.state.isPlaying).toBe(true);
  });

  it("plays on a retry the version that was published while the app was open", async () => {
    server.media.publishMeditation(
      createMeditation("Rain on the Lake", "soundscape", { version: 2 }),
    );
    await pressControl(/^Rain on the Lake/);

    await pressControl("Try again");

    expect(phone.audioOutput.state.track.uri).toContain("rain-on-the-lake.v2.audio");
  });

  it("leads to sign-in when the token has expired", async () => {
    server.auth.expireTokens();
    await pressControl(/^Rain on the Lake/);

    await pressControl("Sign in");

    expect(app.getPathname()).toBe("/reauthenticate");
  });

  it("warns that removing the download stops the playback", async () => {
    await pressControl(/^First Light/);

    await pressControl("Remove download of First Light");

    expect(screen.getByText(/^It will stop playing/)).toBeOnTheScreen();
  });
});
