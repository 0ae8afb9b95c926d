import { deleteAccount } from "../../../services/account/accountDeletion";
import { getDeletionStages } from "../../../services/account/pendingDeletions";
import { signOut } from "../../../services/auth/session";
import { setPasscode } from "../../../services/passcode/passcode";
import { phone, server } from "../../support/fixtures";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createPendingResponse,
} from "../../support/server/responses";
import { listStoredData } from "../../support/storedData";
import {
  createTestAccount,
  flushBackgroundWork,
  MEMBER,
  OTHER_MEMBER,
  startRuntime,
} from "../../support/testAccount";

const ROUTE = "DELETE /account";

let account;

beforeEach(async () => {
  account = await createTestAccount();
  await setPasscode(account, "4829");
  await flushBackgroundWork();
});

async function relaunchApp() {
  const [runtime] = await Promise.all([
    startRuntime(),
    jest.advanceTimersByTimeAsync(3000),
  ]);
  return { runtime, openUserId: runtime.stores.session.getState().account?.userId };
}

/** Makes the first call whose arguments match `pattern` hang, as if the process ended there. */
function blockCall(adapter, methodName, pattern) {
  const method = adapter[methodName];
  const blockedCall = jest.fn(createPendingResponse);
  adapter[methodName] = (...args) =>
    blockedCall.mock.calls.length === 0 && pattern.test(args.join())
      ? blockedCall()
      : method(...args);
  return blockedCall;
}

async function startDeletion() {
  void deleteAccount(account);
  await flushBackgroundWork();
}

async function failDeletion(respond) {
  server.respondOnce(ROUTE, respond);
  await expect(deleteAccount(account)).rejects.toMatchObject({ name: "RequestError" });
}

function dropResponse(_request, handleByDefault) {
  handleByDefault();
  throw new TypeError("Failed to fetch");
}

describe("success", () => {
  it("removes the database, key, passcode, settings and media", async () => {
    expect(listStoredData(account).join()).toMatch(
      /databaseKey.*passcode.*settings.*media/s,
    );

    await deleteAccount(account);

    expect(listStoredData(account)).toEqual([]);
  });

  it("completes when the user retries after a lost response", async () => {
    await failDeletion(dropResponse);

    await deleteAccount(account);

    expect(listStoredData(account)).toEqual([]);
  });
});

describe("process killed", () => {
  it.each([
    ["recording the confirmation", "settingsStorage", "setItem", /confirmed/],
    ["removing the credentials", "secureStorage", "removeItem", /^credentials/],
    ["removing the database", "databaseStorage", "remove", /./],
    ["removing the database key", "secureStorage", "removeItem", /^databaseKey/],
    ["removing the passcode", "secureStorage", "removeItem", /^passcode/],
    ["removing the media", "settingsStorage", "removeItem", /^catalogue/],
    ["removing the settings", "settingsStorage", "removeItem", /^settings/],
    ["removing the deletion token", "secureStorage", "removeItem", /^deletionToken/],
    [
      "clearing the pending deletion",
      "settingsStorage",
      "setItem",
      /"pendingDeletions":{}/,
    ],
  ])(
    "while %s finishes at the next launch",
    async (_step, adapterName, methodName, pattern) => {
      const blockedCall = blockCall(phone[adapterName], methodName, pattern);
      await startDeletion();

      await relaunchApp();

      expect(blockedCall).toHaveBeenCalled();
      expect(listStoredData(account)).toEqual([]);
    },
  );

  it("during the wipe needs no network to finish", async () => {
    blockCall(phone.databaseStorage, "remove", /./);
    await startDeletion();
    phone.networkMonitor.set(false);

    await relaunchApp();

    expect(listStoredData(account)).toEqual([]);
  });

  it("before the deletion is recorded deletes nothing", async () => {
    blockCall(phone.settingsStorage, "setItem", /requested/);
    await startDeletion();

    const { openUserId } = await relaunchApp();

    expect(server.auth.hasUser(MEMBER.email)).toBe(true);
    expect(openUserId).toBe(account.userId);
  });

  it("before the server has the request sends it again at the next launch", async () => {
    server.respondOnce(ROUTE, createPendingResponse);
    await startDeletion();

    await relaunchApp();

    expect(server.auth.hasUser(MEMBER.email)).toBe(false);
    expect(listStoredData(account)).toEqual([]);
  });

  it("during the request opens the account within 3 seconds on a slow network", async () => {
    server.respondOnce(ROUTE, createPendingResponse);
    server.respondOnce(ROUTE, createPendingResponse);
    await startDeletion();

    const { openUserId } = await relaunchApp();

    expect(openUserId).toBe(account.userId);
  });
});

describe("storage failure after the server's confirmation", () => {
  it("still wipes when the confirmation cannot be recorded", async () => {
    server.respondOnce(ROUTE, (_request, handleByDefault) => {
      phone.settingsStorage.setItem.mockRejectedValueOnce(new Error("No space left"));
      return handleByDefault();
    });

    await deleteAccount(account);

    expect(listStoredData(account)).toEqual([]);
  });

  it("tells the user when the wipe fails", async () => {
    jest.spyOn(phone.databaseStorage, "remove").mockRejectedValueOnce(new Error("EIO"));

    await deleteAccount(account);

    expect(phone.accessibility.announce).toHaveBeenLastCalledWith(
      "Account deleted. Restart Stillmere to finish erasing your writing.",
    );
  });
});

describe("lost response", () => {
  beforeEach(() => failDeletion(dropResponse));

  it("finishes at the next launch", async () => {
    await relaunchApp();

    expect(listStoredData(account)).toEqual([]);
  });

  it("wipes nothing at an offline launch", async () => {
    phone.networkMonitor.set(false);

    const { openUserId } = await relaunchApp();

    expect(openUserId).toBe(account.userId);
  });

  it("finishes at the first online launch", async () => {
    phone.networkMonitor.set(false);
    await relaunchApp();
    phone.networkMonitor.set(true);

    await relaunchApp();

    expect(listStoredData(account)).toEqual([]);
  });

  it("wipes only the deleted account when another has since signed in", async () => {
    await signOut(account);
    phone.networkMonitor.set(false);
    const otherAccount = await createTestAccount({}, OTHER_MEMBER);
    phone.networkMonitor.set(true);

    const { openUserId } = await relaunchApp();

    expect(listStoredData(account)).toEqual([]);
    expect(openUserId).toBe(otherAccount.userId);
  });
});

describe("request not carried out", () => {
  it.each([
    ["a server error", () => createErrorResponse(500, "internal_error")],
    ["a rejected token", () => createErrorResponse(401, "token_expired")],
    ["a captive portal", createCaptivePortalResponse],
  ])(
    "after %s, the next launch keeps the account and cancels the deletion",
    async (_failure, respond) => {
      await failDeletion(respond);

      const { runtime, openUserId } = await relaunchApp();

      expect(server.auth.hasUser(MEMBER.email)).toBe(true);
      expect(openUserId).toBe(account.userId);
      expect(getDeletionStages(runtime)).toEqual({});
    },
  );

  it("sends nothing when the deletion cannot be recorded", async () => {
    phone.settingsStorage.setItem.mockRejectedValueOnce(new Error("No space left"));

    await expect(deleteAccount(account)).rejects.toThrow("No space left");

    expect(server.getRequests(ROUTE)).toEqual([]);
    expect(getDeletionStages(account.runtime)).toEqual({});
  });
});
