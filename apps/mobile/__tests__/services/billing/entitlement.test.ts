import { NO_ENTITLEMENT } from "../../../domain/billing/entitlement";
import { isSubscriber, refreshEntitlement } from "../../../services/billing/entitlement";
import { runCheckout } from "../../../services/billing/purchases";
import { phone } from "../../support/fixtures";
import { createTestAccount, flushBackgroundWork } from "../../support/testAccount";

const PURCHASE = { type: "purchase", productId: "monthly" };

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

function deferNextCall(methodName) {
  const { promise, resolve } = Promise.withResolvers();
  jest.spyOn(phone.billing, methodName).mockReturnValueOnce(promise);
  return resolve;
}

it("ignores a check that started before a purchase and ended after it", async () => {
  const resolveCheck = deferNextCall("getEntitlement");
  const check = refreshEntitlement(account);
  await runCheckout(account, PURCHASE);

  resolveCheck(NO_ENTITLEMENT);
  await check;

  expect(isSubscriber(account)).toBe(true);
});

it("saves a purchase that completes after its timeout", async () => {
  const resolvePurchase = deferNextCall("purchase");
  const errorCode = runCheckout(account, PURCHASE).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(60_000);

  resolvePurchase({ active: true, productId: "monthly", expiresAt: null });
  await flushBackgroundWork();

  expect(await errorCode).toBe("timeout");
  expect(isSubscriber(account)).toBe(true);
});

it("keeps the cached entitlement when the store fails", async () => {
  await runCheckout(account, PURCHASE);
  jest.spyOn(phone.billing, "getEntitlement").mockRejectedValue(new Error("Store error"));

  await refreshEntitlement(account);

  expect(isSubscriber(account)).toBe(true);
});

it("writes no setting when a check ends after the account has closed", async () => {
  const resolveCheck = deferNextCall("getEntitlement");
  const check = refreshEntitlement(account);
  await account.close();
  phone.settingsStorage.setItem.mockClear();

  resolveCheck(NO_ENTITLEMENT);
  await check;

  expect(phone.settingsStorage.setItem).not.toHaveBeenCalled();
});
