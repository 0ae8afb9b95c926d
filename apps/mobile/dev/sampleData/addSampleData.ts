import { AuthSession } from "@stillmere/shared/schemas";
import type { AppDependencies } from "../../adapters/dependencies";
import { prepareDatabase } from "../../db/prepareDatabase";
import { findProfile } from "../../db/profiles";
import { insertSampleEntries } from "./insertSampleEntries";

const SAMPLE_LOGIN_EMAIL = "journal@example.com";

/** Fills the database of one test login with a month of entries when it is first opened. */
export function addSampleData(dependencies: AppDependencies): AppDependencies {
  const { cryptography, databaseStorage } = dependencies;
  const readSession = createSessionReader(dependencies);
  return {
    ...dependencies,
    databaseStorage: {
      ...databaseStorage,
      async open(name, hexKey) {
        const connection = await databaseStorage.open(name, hexKey);
        const session = await readSession();
        if (session.email !== SAMPLE_LOGIN_EMAIL) return connection;

        await prepareDatabase(connection.db);
        if (!findProfile(connection.db)) {
          connection.db.transaction((db) =>
            insertSampleEntries(db, session, cryptography),
          );
        }
        return connection;
      },
    },
  };
}

// A new session is stored only after its database opens, so it is taken from the API's response.
function createSessionReader({
  http,
  secureStorage,
}: AppDependencies): () => Promise<AuthSession> {
  let newSession: AuthSession | undefined;
  http.axios.interceptors.response.use((response) => {
    newSession = AuthSession.safeParse(response.data).data ?? newSession;
    return response;
  });
  return async () => {
    const storedJson = await secureStorage.getItem("credentials");
    return newSession ?? AuthSession.parse(JSON.parse(storedJson ?? "null"));
  };
}
