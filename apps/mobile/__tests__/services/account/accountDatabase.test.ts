import { findProfile } from "../../../db/profiles";
import { phone } from "../../support/fixtures";
import {
  createTestAccount,
  OTHER_MEMBER,
  signInAccount,
  startRuntime,
} from "../../support/testAccount";

function countProfiles(databaseName) {
  const { client } = phone.databaseStorage.databases.get(databaseName);
  return client.prepare("SELECT count(*) FROM profiles").pluck().get();
}

it("gives each account its own 256-bit key", async () => {
  await createTestAccount();
  await signInAccount(OTHER_MEMBER);

  const keys = [...phone.databaseStorage.databases.values()].map(({ hexKey }) => hexKey);

  expect([...new Set(keys)].map((key) => key.length)).toEqual([64, 64]);
});

describe("a database whose key is gone", () => {
  beforeEach(async () => {
    await createTestAccount();
    phone.secureStorage.items.clear();
  });

  it("is archived with its rows", async () => {
    const { userId } = await signInAccount();

    expect(countProfiles(`${userId}.archived`)).toBe(1);
  });

  it("is replaced by an empty database", async () => {
    const { db } = await signInAccount();

    expect(findProfile(db)).toBeNull();
  });
});

it("does not archive the database when reading its key fails", async () => {
  const { userId } = await createTestAccount();
  phone.secureStorage.getItem
    .mockResolvedValueOnce(phone.secureStorage.items.get("credentials"))
    .mockRejectedValueOnce(new Error("User interaction is not allowed"));

  await startRuntime();

  expect(countProfiles(userId)).toBe(1);
});
