import { signOut } from "../../../services/auth/session";
import {
  pausePlayback,
  seekPlayback,
  setSleepTimer,
  stopPlayback,
} from "../../../services/meditate/playbackControls";
import { startPlayback } from "../../../services/meditate/startPlayback";
import { phone } from "../../support/fixtures";
import { createAccountWithCatalogue, listSessionPlays } from "../../support/meditations";
import { MEDITATIONS } from "../../support/server/mediaRoutes";
import { relaunchAccount } from "../../support/testAccount";

const { firstLight, rainOnTheLake } = MEDITATIONS;

let account;

async function playForSeconds(meditation, durationSec) {
  await startPlayback(account, meditation);
  phone.audioOutput.advanceSeconds(durationSec);
}

beforeEach(async () => {
  account = await createAccountWithCatalogue();
});

it("does not log a play that is stopped after 59 s", async () => {
  await playForSeconds(firstLight, 59);

  stopPlayback(account);

  expect(listSessionPlays(account)).toEqual([]);
});

it("logs a play that is stopped after 60 s", async () => {
  await playForSeconds(firstLight, 60);

  stopPlayback(account);

  expect(listSessionPlays(account)).toMatchObject([
    { meditationId: "first-light", listenedSec: 60, completed: false },
  ]);
});

it("completes a play that reaches the end", async () => {
  await playForSeconds(firstLight, 300);

  expect(listSessionPlays(account)).toMatchObject([
    { listenedSec: 300, completed: true },
  ]);
});

it("logs five loops as one play", async () => {
  await playForSeconds(rainOnTheLake, 603);

  stopPlayback(account);

  expect(listSessionPlays(account)).toMatchObject([{ listenedSec: 603 }]);
});

it("logs a replay as a second play", async () => {
  await playForSeconds(firstLight, 300);

  await playForSeconds(firstLight, 300);

  expect(listSessionPlays(account)).toHaveLength(2);
});

it.each([
  ["forward", firstLight, 250],
  ["back", firstLight, 10],
  ["back in a loop", rainOnTheLake, 10],
])("adds no time for a seek %s", async (_direction, meditation, targetSec) => {
  await playForSeconds(meditation, 65);

  await seekPlayback(account, targetSec);
  stopPlayback(account);

  expect(listSessionPlays(account)).toMatchObject([{ listenedSec: 65 }]);
});

it("completes the play when the sleep timer ends", async () => {
  await startPlayback(account, rainOnTheLake);
  setSleepTimer(account, 30);

  phone.audioOutput.advanceSeconds(3600);

  expect(listSessionPlays(account)).toMatchObject([
    { listenedSec: 1800, completed: true },
  ]);
});

it("loses at most 10 s when the app is killed", async () => {
  await playForSeconds(firstLight, 129.5);

  const relaunchedAccount = await relaunchAccount();

  expect(listSessionPlays(relaunchedAccount)).toMatchObject([{ listenedSec: 120 }]);
});

it("saves before it pauses the audio", async () => {
  await playForSeconds(firstLight, 67);
  const pause = jest
    .spyOn(phone.audioOutput, "pause")
    .mockImplementation(() => listSessionPlays(account));

  pausePlayback(account);

  expect(pause).toHaveReturnedWith([expect.objectContaining({ listenedSec: 67 })]);
});

it("saves the play that another meditation replaces", async () => {
  await playForSeconds(firstLight, 67);

  await startPlayback(account, rainOnTheLake);

  expect(listSessionPlays(account)).toMatchObject([
    { meditationId: "first-light", listenedSec: 67 },
  ]);
});

it("saves the play before sign-out closes the database", async () => {
  const { client } = phone.databaseStorage.databases.get(account.userId);
  await playForSeconds(firstLight, 67);

  await signOut(account);

  expect(client.prepare("SELECT listened_sec FROM session_plays").pluck().all()).toEqual([
    67,
  ]);
});
