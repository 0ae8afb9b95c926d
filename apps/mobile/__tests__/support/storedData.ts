import { phone } from "./fixtures";

/** Returns every stored key, value, database name and file path that contains `userId`. */
export function listStoredData({ userId }) {
  return [
    ...phone.secureStorage.items,
    ...phone.settingsStorage.items,
    ...phone.databaseStorage.databases.keys(),
    ...phone.fileStorage.listPaths(),
  ]
    .flat()
    .filter((text) => text.includes(userId));
}
