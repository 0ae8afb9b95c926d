import { sql } from "drizzle-orm";
import { Directory, File } from "expo-file-system";
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { deviceDatabaseStorage } from "../../adapters/databaseStorage";
import appConfig from "../../app.config";

// On both platforms, the native module's default is "SQLite" in the document directory.
jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: `${jest.requireActual("expo-file-system").Paths.document.uri}SQLite`,
  openDatabaseAsync: jest.fn(),
}));

const HEX_KEY = "ab".repeat(32);
const rootDirectory = new Directory(defaultDatabaseDirectory);

let client;

function listNames(directory) {
  return directory.list().map(({ name }) => name);
}

beforeEach(() => {
  client = {
    execAsync: jest.fn(),
    prepareSync: jest.fn(() => ({ executeSync: () => ({ changes: 0 }) })),
  };
  openDatabaseAsync.mockImplementation(async (fileName, _options, directory) => {
    new Directory(directory).create({ intermediates: true });
    for (const name of [fileName, `${fileName}-wal`]) new File(directory, name).create();
    return client;
  });
});

afterEach(() => {
  if (rootDirectory.exists) rootDirectory.delete();
});

it("is built with SQLCipher, without which the key would be ignored", () => {
  expect(appConfig.plugins).toContainEqual(["expo-sqlite", { useSQLCipher: true }]);
});

it("sets the raw key before any other statement", async () => {
  await deviceDatabaseStorage.open("ana", HEX_KEY);

  expect(client.execAsync.mock.calls).toEqual([[`PRAGMA key = "x'${HEX_KEY}'"`]]);
  expect(client.prepareSync).not.toHaveBeenCalled();
});

it("prepares one native statement for a repeated query", async () => {
  const { db } = await deviceDatabaseStorage.open("ana", HEX_KEY);

  for (const id of [1, 2]) db.run(sql`DELETE FROM dreams WHERE id = ${id}`);

  expect(client.prepareSync).toHaveBeenCalledTimes(1);
});

it("reports that only an opened database exists", async () => {
  await deviceDatabaseStorage.open("ana", HEX_KEY);

  expect(["ana", "ben"].filter(deviceDatabaseStorage.exists)).toEqual(["ana"]);
});

describe("archive", () => {
  beforeEach(async () => {
    await deviceDatabaseStorage.open("ana", HEX_KEY);
    deviceDatabaseStorage.archive("ana");
  });

  it("keeps the database with its WAL file", () => {
    const [archiveDirectory] = rootDirectory.list();

    expect(listNames(new Directory(archiveDirectory, "ana"))).toEqual([
      "stillmere.db",
      "stillmere.db-wal",
    ]);
  });

  it("frees the name for a new database", () => {
    expect(deviceDatabaseStorage.exists("ana")).toBe(false);
  });
});

describe("remove", () => {
  it("deletes the database and archives of one account only", async () => {
    await deviceDatabaseStorage.open("ana", HEX_KEY);
    deviceDatabaseStorage.archive("ana");
    await deviceDatabaseStorage.open("ana", HEX_KEY);
    await deviceDatabaseStorage.open("ben", HEX_KEY);

    await deviceDatabaseStorage.remove("ana");

    expect(listNames(rootDirectory)).toEqual(["ben"]);
  });

  it("accepts a database that was never created", async () => {
    await expect(deviceDatabaseStorage.remove("ana")).resolves.toBeUndefined();
  });
});
