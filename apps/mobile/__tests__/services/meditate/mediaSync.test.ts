import { saveForOffline } from "../../../services/meditate/downloads";
import { getCatalogueKey } from "../../../services/meditate/mediaStorage";
import { syncMedia } from "../../../services/meditate/mediaSync";
import { startPlayback } from "../../../services/meditate/startPlayback";
import { phone, server } from "../../support/fixtures";
import {
  createAccountWithCatalogue,
  listDownloadedNames,
} from "../../support/meditations";
import { createMeditation, MEDITATIONS } from "../../support/server/mediaRoutes";
import {
  createCaptivePortalResponse,
  createPendingResponse,
} from "../../support/server/responses";
import { flushBackgroundWork, relaunchAccount } from "../../support/testAccount";

const { rainOnTheLake } = MEDITATIONS;
const SECOND_VERSION = createMeditation("Rain on the Lake", "soundscape", { version: 2 });

let account;

beforeEach(async () => {
  account = await createAccountWithCatalogue();
});

describe("launching", () => {
  it.each([
    ["never answers", createPendingResponse],
    ["is a captive portal", createCaptivePortalResponse],
  ])("uses the cached catalogue when the network %s", async (_state, respond) => {
    server.respondOnce("GET /media/catalogue", respond);

    const { stores } = await relaunchAccount();

    expect(stores.downloads.getState().catalogue).toEqual(Object.values(MEDITATIONS));
  });

  it("replaces an unreadable cached catalogue", async () => {
    await phone.settingsStorage.setItem(getCatalogueKey(account.userId), "{");

    const { stores } = await relaunchAccount();

    expect(stores.downloads.getState().catalogue).toEqual(Object.values(MEDITATIONS));
  });

  it("does not fetch cached artwork again", async () => {
    await relaunchAccount();

    expect(server.getRequests("GET /media/file")).toHaveLength(
      Object.keys(MEDITATIONS).length,
    );
  });
});

describe("a downloaded meditation", () => {
  beforeEach(() => saveForOffline(account, rainOnTheLake));

  it("is replaced by its new version", async () => {
    server.media.publishMeditation(SECOND_VERSION);

    await syncMedia(account);

    expect(listDownloadedNames()).toEqual(["rain-on-the-lake.v2.audio.m4a"]);
  });

  it("still plays when its new version fails to download", async () => {
    server.media.publishMeditation(SECOND_VERSION);
    server.respondOnce("GET /media/file", (_request, respondWithArtwork) =>
      respondWithArtwork(),
    );
    server.respondOnce("GET /media/file", createCaptivePortalResponse);
    await syncMedia(account);

    await startPlayback(account, SECOND_VERSION);

    expect(phone.audioOutput.state.track.uri).toContain("rain-on-the-lake.v1.audio");
  });

  it("keeps its old file while that file is playing", async () => {
    await startPlayback(account, rainOnTheLake);
    server.media.publishMeditation(SECOND_VERSION);

    await syncMedia(account);

    expect(listDownloadedNames()).toContain("rain-on-the-lake.v1.audio.m4a");
  });

  it("is removed on return to the foreground once it has been withdrawn", async () => {
    phone.appLifecycle.set("background");
    server.media.withdrawMeditation(rainOnTheLake);

    phone.appLifecycle.set("active");
    await flushBackgroundWork();

    expect(listDownloadedNames()).toEqual([]);
  });
});
