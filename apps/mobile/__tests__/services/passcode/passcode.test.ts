import { addDays } from "date-fns/addDays";
import { openAccount } from "../../../services/account/openAccount";
import { signOut } from "../../../services/auth/session";
import {
  getRemainingRetryDelaySec,
  setPasscode,
  verifyPasscode,
} from "../../../services/passcode/passcode";
import { loadPasscode } from "../../../services/passcode/passcodeStorage";
import { startApp } from "../../../services/startApp";
import { phone, START_TIME } from "../../support/fixtures";
import {
  createTestAccount,
  relaunchAccount,
  signInAccount,
  startRuntime,
} from "../../support/testAccount";

const PASSCODE = "2580";

let account;

async function enterWrongPasscodes(count) {
  for (let index = 0; index < count; index++) await verifyPasscode(account, "1111");
}

beforeEach(async () => {
  account = await createTestAccount();
  await setPasscode(account, PASSCODE);
});

describe("storage", () => {
  it("stores a different hash each time the same passcode is set", async () => {
    const firstRecord = await loadPasscode(account.runtime, account.userId);

    await setPasscode(account, PASSCODE);

    const secondRecord = await loadPasscode(account.runtime, account.userId);
    expect(secondRecord.hash).not.toBe(firstRecord.hash);
  });

  it("accepts the passcode when the failure count cannot be saved", async () => {
    phone.secureStorage.setItem.mockRejectedValue(new Error("No space left on device"));

    expect(await verifyPasscode(account, PASSCODE)).toBe(true);
  });
});

describe("retry delay", () => {
  it("refuses the correct passcode", async () => {
    await enterWrongPasscodes(5);

    expect(await verifyPasscode(account, PASSCODE)).toBe(false);
  });

  it("persists across a relaunch with the clock set forward", async () => {
    await enterWrongPasscodes(5);
    jest.setSystemTime(addDays(START_TIME, 1));

    const relaunchedAccount = await relaunchAccount();

    expect(getRemainingRetryDelaySec(relaunchedAccount)).toBe(30);
  });

  it("counts only the failures since the last correct passcode", async () => {
    await enterWrongPasscodes(4);
    await verifyPasscode(account, PASSCODE);

    await enterWrongPasscodes(4);

    expect(getRemainingRetryDelaySec(account)).toBe(0);
  });
});

describe("initial lock", () => {
  it("is skipped after a sign-in with the password", async () => {
    await signOut(account);

    const { stores } = await signInAccount();

    expect(stores.passcode.getState()).toMatchObject({
      record: { failureCount: 0 },
      isLocked: false,
    });
  });

  it("applies when a running app opens the account again", async () => {
    const { credentials } = account.stores.auth.getState();

    const { stores } = await openAccount(account.runtime, credentials);

    expect(stores.passcode.getState().isLocked).toBe(true);
  });

  it("applies when a failed launch is retried", async () => {
    phone.secureStorage.getItem.mockRejectedValueOnce(new Error("Keychain unavailable"));
    const runtime = await startRuntime();

    await startApp(runtime);

    const { stores } = runtime.stores.session.getState().account;
    expect(stores.passcode.getState().isLocked).toBe(true);
  });
});
