import type { SessionPlay } from "../domain/meditate/sessionPlay";
import type { Database } from "./database";
import { sessionPlays } from "./schema/meditations";

export function upsertSessionPlay(db: Database, play: SessionPlay): void {
  db.insert(sessionPlays)
    .values(play)
    .onConflictDoUpdate({ target: sessionPlays.id, set: play })
    .run();
}
