import type { AppDependencies } from "../../adapters/dependencies";
import { prepareDatabase } from "../../db/prepareDatabase";
import { findProfile } from "../../db/profiles";
import { credentialsSchema } from "../../domain/credentials";
import { insertSampleEntries } from "./insertSampleEntries";

const SAMPLE_LOGIN_EMAIL = "journal@example.com";

/** Fills the database of one test login with a month of entries when it is first opened. */
export function addSampleData(dependencies: AppDependencies): AppDependencies {
  const { cryptography, databaseStorage, secureStorage } = dependencies;
  return {
    ...dependencies,
    databaseStorage: {
      ...databaseStorage,
      async open(name, hexKey) {
        const connection = await databaseStorage.open(name, hexKey);
        const json = await secureStorage.getItem("credentials");
        const credentials = credentialsSchema.parse(JSON.parse(json ?? "null"));
        if (credentials.email !== SAMPLE_LOGIN_EMAIL) return connection;

        await prepareDatabase(connection.db);
        if (!findProfile(connection.db)) {
          connection.db.transaction((db) =>
            insertSampleEntries(db, credentials, cryptography),
          );
        }
        return connection;
      },
    },
  };
}
