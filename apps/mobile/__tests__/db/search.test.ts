import { eq, sql } from "drizzle-orm";
import fc from "fast-check";
import { fullTextSearchIndex } from "../../adapters/searchIndex";
import { searchEntries } from "../../db/search";
import { TABLES } from "../../db/tables";
import { browserSearchIndex } from "../../dev/browser/searchIndex";
import { parseSearchQuery } from "../../domain/search/searchQuery";
import {
  removeAllConversations,
  removeConversation,
} from "../../services/companion/conversations";
import { storeConversation } from "../support/conversations";
import { createSampleAccount } from "../support/sampleAccount";

let account;
let db;

beforeEach(async () => {
  account = await createSampleAccount();
  ({ db } = account);
});

function findTitles(query, index = fullTextSearchIndex) {
  return searchEntries(db, index, parseSearchQuery(query)).map((result) => result.title);
}

function readIndexBytes() {
  return db
    .values(sql`SELECT block FROM messages_search_data`)
    .map(String)
    .join();
}

function rewriteOrchardDream(description) {
  db.update(TABLES.dreams)
    .set({ description })
    .where(eq(TABLES.dreams.title, "The orchard"))
    .run();
}

describe.each([
  ["FTS5", fullTextSearchIndex],
  ["the browser stand-in", browserSearchIndex],
])("searchEntries with %s", (_, index) => {
  it("returns messages, dreams and interpretations, newest first", () => {
    const results = searchEntries(db, index, parseSearchQuery("deadline"));

    expect(results.map((result) => result.kind)).toEqual([
      "message",
      "dream",
      "interpretation",
    ]);
  });

  it.each([
    "CAFÉ",
    "cafe",
    "cafe\u0301",
    "caf",
    "creme cafe",
    '"café',
    "café*",
    "-café",
    "didn’t",
    "self-care",
  ])("finds a dream with the query %s", (query) => {
    rewriteOrchardDream("A Café crème, and self-care I didn't order");

    expect(findTitles(query, index)).toContain("The orchard");
  });

  it.each([
    "barefoot OR bookshelf",
    "barefoot NOT bookshelf",
    "text:barefoot",
    "NEAR(barefoot)",
    "breathe under AND zzz",
    "*",
  ])("reads no operator in %s", (query) => {
    expect(findTitles(query, index)).toEqual([]);
  });

  it("does not match the JSON keys of an interpretation", () => {
    expect(findTitles("symbol", index)).toEqual([]);
  });
});

describe("the FTS5 index", () => {
  it("accepts any query", () => {
    const query = fc.oneof(fc.string(), fc.string({ unit: "binary" }));

    fc.assert(fc.property(query, (text) => Array.isArray(findTitles(text))));
  });

  it("returns the newest 100 matches when older rows were inserted last", () => {
    const template = db.select().from(TABLES.dreams).get();
    for (let year = 2026; year > 1900; year--) {
      const dream = {
        id: `${year}`,
        title: `Zeppelin ${year}`,
        dreamDate: `${year}-01-01`,
      };
      db.insert(TABLES.dreams)
        .values({ ...template, ...dream })
        .run();
    }

    const titles = findTitles("zeppelin");

    expect([titles[0], titles.at(-1)]).toEqual(["Zeppelin 2026", "Zeppelin 1927"]);
  });

  it("drops the previous text of an edited dream", () => {
    rewriteOrchardDream("Nothing but an empty field");

    expect(findTitles("barefoot")).toEqual([]);
  });

  it.each([2, 100])(
    "keeps no word of a deleted conversation of %i messages",
    (messageCount) => {
      const { id } = storeConversation(account, Array(messageCount).fill("zeppelin"));
      expect(readIndexBytes()).toContain("eppelin");

      removeConversation(account, id);

      expect(readIndexBytes()).not.toContain("eppelin");
    },
  );

  it("finds the other conversations after a bulk delete", () => {
    const { id } = storeConversation(account, Array(100).fill("zeppelin"));
    storeConversation(account, ["Another zeppelin"]);

    removeConversation(account, id);

    expect(findTitles("zeppelin")).toEqual(["Another zeppelin"]);
  });

  it("keeps no word in its storage after all conversations are deleted", () => {
    expect(readIndexBytes()).toContain("reezing");

    removeAllConversations(account);

    expect(readIndexBytes()).not.toContain("reezing");
  });

  it("still erases a conversation's words after all conversations were deleted", () => {
    removeAllConversations(account);
    const { id } = storeConversation(account, ["zeppelin"]);

    removeConversation(account, id);

    expect(readIndexBytes()).not.toContain("eppelin");
  });

  it("is rebuilt after a migration drops its triggers", () => {
    for (const event of ["insert", "update", "delete"]) {
      db.run(sql.raw(`DROP TRIGGER dreams_search_${event}`));
    }
    rewriteOrchardDream("Nothing but an empty meadow");

    fullTextSearchIndex.prepare(db);

    expect(findTitles("meadow")).toEqual(["The orchard"]);
  });
});
