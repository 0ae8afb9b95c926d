import { replaceAccessToken } from "../../../services/auth/accessToken";
import { signOut } from "../../../services/auth/session";
import { phone, server } from "../../support/fixtures";
import { createTestAccount, signInAccount } from "../../support/testAccount";

it("stores no token that is refreshed during a sign-out", async () => {
  const account = await createTestAccount();

  await Promise.all([
    signOut(account),
    replaceAccessToken(account, server.auth.createSession(account)),
  ]);

  expect(phone.secureStorage.items.get("credentials")).toBeUndefined();
});

it("writes the credentials after the database key", async () => {
  const { userId } = await signInAccount();

  const writtenKeys = phone.secureStorage.setItem.mock.calls.map(([key]) => key);

  expect(writtenKeys).toEqual([`databaseKey.${userId}`, "credentials"]);
});
