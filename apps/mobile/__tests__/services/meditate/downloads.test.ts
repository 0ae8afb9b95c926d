import { describeError } from "../../../domain/requestError";
import { signOut } from "../../../services/auth/session";
import { removeDownloads } from "../../../services/meditate/downloadRemoval";
import { cancelDownload, saveForOffline } from "../../../services/meditate/downloads";
import { removeAccountMedia } from "../../../services/meditate/mediaStorage";
import { startPlayback } from "../../../services/meditate/startPlayback";
import { phone, server } from "../../support/fixtures";
import {
  createAccountWithCatalogue,
  listDownloadedNames,
} from "../../support/meditations";
import { MEDITATIONS } from "../../support/server/mediaRoutes";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createPendingResponse,
} from "../../support/server/responses";
import {
  flushBackgroundWork,
  OTHER_MEMBER,
  relaunchAccount,
} from "../../support/testAccount";

const FILE_ROUTE = "GET /media/file";
const { firstLight, rainOnTheLake } = MEDITATIONS;

let account;

beforeEach(async () => {
  account = await createAccountWithCatalogue();
});

function blockNextRename() {
  const { getDirectory } = phone.fileStorage;
  jest.spyOn(phone.fileStorage, "getDirectory").mockImplementationOnce((path) => ({
    ...getDirectory(path),
    renameFile: createPendingResponse,
  }));
}

describe("downloading", () => {
  it("stores the audio and its captions", async () => {
    await saveForOffline(account, firstLight);

    expect(listDownloadedNames()).toEqual([
      "first-light.v1.audio.m4a",
      "first-light.v1.captions.json",
    ]);
  });

  it("shares one transfer between the download button and playback", async () => {
    await Promise.all([
      saveForOffline(account, rainOnTheLake),
      startPlayback(account, rainOnTheLake),
    ]);

    const paths = server.getRequests(FILE_ROUTE).map(({ query }) => query.path);
    expect(paths.filter((path) => path === rainOnTheLake.audioPath)).toHaveLength(1);
  });

  it.each([
    ["a lost connection", () => Promise.reject(new TypeError("Failed")), "offline"],
    ["a truncated file", () => new Response("a".repeat(1999)), "response_invalid"],
    ["a captive portal", createCaptivePortalResponse, "response_invalid"],
    ["a missing file", () => createErrorResponse(404, "not_found"), "media_unavailable"],
  ])("leaves no file after %s", async (_cause, respondWithAudio, code) => {
    server.respondOnce(FILE_ROUTE, (_request, respondWithCaptions) =>
      respondWithCaptions(),
    );
    server.respondOnce(FILE_ROUTE, respondWithAudio);

    await expect(saveForOffline(account, firstLight)).rejects.toMatchObject({ code });
    await flushBackgroundWork();

    expect(listDownloadedNames()).toEqual([]);
  });

  it("rejects a captive portal's page in place of captions", async () => {
    server.respondOnce(FILE_ROUTE, createCaptivePortalResponse);

    const download = saveForOffline(account, firstLight);

    await expect(download).rejects.toMatchObject({ code: "response_invalid" });
  });

  it("names a full disk as the cause", async () => {
    phone.fileStorage.setFreeBytes(1000);

    const message = await saveForOffline(account, rainOnTheLake).catch(describeError);

    expect(message).toContain("free space");
  });

  it("leaves no file on a full disk", async () => {
    phone.fileStorage.setFreeBytes(1000);

    await expect(saveForOffline(account, rainOnTheLake)).rejects.toThrow();

    expect(listDownloadedNames()).toEqual([]);
  });

  it("leaves no file when it is cancelled", async () => {
    server.respondOnce(FILE_ROUTE, createPendingResponse);
    const download = saveForOffline(account, rainOnTheLake);

    cancelDownload(account, rainOnTheLake.id);
    await download;

    expect(listDownloadedNames()).toEqual([]);
  });

  it("leaves no file when the transfer completes after its cancellation", async () => {
    account.stores.downloads.subscribe(({ transfers }) => {
      if (transfers[rainOnTheLake.id]?.fraction === 1)
        cancelDownload(account, rainOnTheLake.id);
    });

    await saveForOffline(account, rainOnTheLake);

    expect(listDownloadedNames()).toEqual([]);
  });

  it.each([
    ["during the transfer", () => server.respondOnce(FILE_ROUTE, createPendingResponse)],
    [
      "between the captions and the audio",
      () => {
        server.respondOnce(FILE_ROUTE, (_request, respond) => respond());
        server.respondOnce(FILE_ROUTE, createPendingResponse);
      },
    ],
    ["before the rename", blockNextRename],
  ])(
    "leaves no file at the next launch when the app is killed %s",
    async (_step, arrange) => {
      arrange();
      void saveForOffline(account, firstLight);
      await flushBackgroundWork();
      expect(listDownloadedNames()).toContainEqual(expect.stringMatching(/\.part$/));

      await relaunchAccount();

      expect(listDownloadedNames()).toEqual([]);
    },
  );

  it("asks for sign-in when the token has expired", async () => {
    server.auth.expireTokens();

    await startPlayback(account, rainOnTheLake);

    expect(account.stores.auth.getState().isTokenRejected).toBe(true);
  });
});

describe("removing", () => {
  it("stops the meditation whose download is removed", async () => {
    await startPlayback(account, firstLight);

    await removeDownloads(account, [firstLight.id]);

    expect(phone.audioOutput.state.track).toBeNull();
  });

  it("keeps the other downloads", async () => {
    await saveForOffline(account, firstLight);
    await saveForOffline(account, rainOnTheLake);

    await removeDownloads(account, [firstLight.id]);

    expect(listDownloadedNames()).toEqual(["rain-on-the-lake.v1.audio.m4a"]);
  });

  it("deletes the media of one account only", async () => {
    await saveForOffline(account, firstLight);
    await signOut(account);
    const otherAccount = await createAccountWithCatalogue({}, OTHER_MEMBER);
    await saveForOffline(otherAccount, rainOnTheLake);

    await removeAccountMedia(otherAccount.runtime, account.userId);

    expect(phone.fileStorage.listPaths().join()).not.toContain(account.userId);
    expect(listDownloadedNames()).toEqual(["rain-on-the-lake.v1.audio.m4a"]);
  });
});
