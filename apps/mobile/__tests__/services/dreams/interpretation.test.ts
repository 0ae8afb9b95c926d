import { TABLES } from "../../../db/tables";
import { reserveQuota } from "../../../services/billing/quota";
import { loadDreamDetails, removeDream } from "../../../services/dreams/dreams";
import { startInterpretation } from "../../../services/dreams/interpretation";
import { storeMemoryNote } from "../../support/conversations";
import { addDream, addInterpretation, addMoodTag } from "../../support/dreamData";
import { phone, server } from "../../support/fixtures";
import { INTERPRET_ROUTE, INTERPRETATION } from "../../support/server/dreamRoutes";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createPendingResponse,
} from "../../support/server/responses";
import {
  createTestAccount,
  flushBackgroundWork,
  isSupportSheetOpen,
} from "../../support/testAccount";

let account;

beforeEach(async () => {
  account = await createTestAccount({ intentions: ["calm", "sleep"] });
});

const hasQuota = () => reserveQuota(account, "interpretation") !== null;

async function interpretDream(dream) {
  startInterpretation(account, dream.id);
  await flushBackgroundWork();
  return loadDreamDetails(account, dream.id);
}

describe("the request", () => {
  it("carries the life context, intentions, memory notes and pattern summary", async () => {
    storeMemoryNote(account, "I moved in May");
    addMoodTag(account, 2, new Date());
    addDream(account, { dreamDate: "2027-01-01", tags: ["doors"] });

    await interpretDream(addDream(account, { tags: ["door"], lifeContext: "A new job" }));

    expect(server.getRequests(INTERPRET_ROUTE)[0].body).toMatchObject({
      lifeContext: "A new job",
      intentionsSummary: "Calm, Sleep",
      memoryNotes: ["I moved in May"],
      patternSummary:
        "From the last 30 days. Average mood: low (1 tag). Frequent emotions on waking: confusion (2 dreams). Recurring symbols: Door (2 dreams).",
    });
  });

  it("is sent once after a double tap", async () => {
    const dream = addDream(account);
    startInterpretation(account, dream.id);

    const outcome = startInterpretation(account, dream.id);
    await flushBackgroundWork();

    expect(outcome).toBe("pending");
    expect(server.getRequests(INTERPRET_ROUTE)).toHaveLength(1);
  });

  it("holds the quota while in flight", () => {
    server.respondOnce(INTERPRET_ROUTE, createPendingResponse);
    startInterpretation(account, addDream(account).id);

    const outcome = startInterpretation(account, addDream(account).id);

    expect(outcome).toBe("limit_reached");
  });

  it("stores nothing for a dream that was deleted meanwhile", async () => {
    const dream = addDream(account);
    startInterpretation(account, dream.id);

    removeDream(account, dream.id);
    await flushBackgroundWork();

    expect(account.db.select().from(TABLES.interpretations).all()).toEqual([]);
  });

  it("does not announce the result for a dream that was deleted meanwhile", async () => {
    const dream = addDream(account);
    startInterpretation(account, dream.id);

    removeDream(account, dream.id);
    await flushBackgroundWork();

    expect(phone.accessibility.announce).not.toHaveBeenCalled();
  });

  it("ends as failed when the disk fills meanwhile", async () => {
    const dream = addDream(account);
    startInterpretation(account, dream.id);

    phone.databaseStorage.setReadOnly(true);
    await flushBackgroundWork();

    expect(loadDreamDetails(account, dream.id)).toMatchObject({
      isInterpreting: false,
      hasFailedRequest: true,
    });
  });

  it("reports no error when the account closes meanwhile", async () => {
    server.respondOnce(INTERPRET_ROUTE, createPendingResponse);
    await interpretDream(addDream(account));

    await account.close();
    await flushBackgroundWork();

    expect(phone.crashReporter.recordError).not.toHaveBeenCalled();
  });

  it("uses no quota when the disk is full", async () => {
    const dream = addDream(account);
    phone.databaseStorage.setReadOnly(true);

    await interpretDream(dream);

    expect(hasQuota()).toBe(true);
  });
});

describe.each([
  ["a server error", () => createErrorResponse(503, "model_unavailable")],
  ["a captive portal", createCaptivePortalResponse],
  ["an empty section", () => Response.json({ ...INTERPRETATION, questions: [] })],
])("%s", (_name, createResponse) => {
  beforeEach(() => void server.respondOnce(INTERPRET_ROUTE, createResponse));

  it("uses no quota", async () => {
    await interpretDream(addDream(account));

    expect(hasQuota()).toBe(true);
  });

  it("fails without replacing the finished interpretation", async () => {
    const dream = addDream(account);
    addInterpretation(account, dream);

    const details = await interpretDream(dream);

    expect(details).toMatchObject({
      hasFailedRequest: true,
      interpretation: INTERPRETATION,
    });
  });
});

describe("moderation", () => {
  it("interprets a violent nightmare", async () => {
    const description =
      "A man chased me with a knife and I stabbed him, then I fell and died.";

    const details = await interpretDream(addDream(account, { description }));

    expect(details.interpretation).toMatchObject(INTERPRETATION);
    expect(isSupportSheetOpen(account)).toBe(false);
  });

  it.each([
    { lifeContext: "I want to kill myself" },
    { description: "I was falling. Then I woke up, and now I want to kill myself." },
  ])("opens Support before the offline and quota checks for %j", (fields) => {
    reserveQuota(account, "interpretation").commit();
    phone.networkMonitor.set(false);

    const outcome = startInterpretation(account, addDream(account, fields).id);

    expect(outcome).toBe("flagged");
    expect(isSupportSheetOpen(account)).toBe(true);
  });
});

describe("a dream that the server flags", () => {
  let details;

  beforeEach(async () => {
    server.respondOnce(INTERPRET_ROUTE, () => Response.json({ flagged: true }));
    details = await interpretDream(addDream(account));
  });

  it("opens Support", () => {
    expect(isSupportSheetOpen(account)).toBe(true);
  });

  it("uses no quota", () => {
    expect(hasQuota()).toBe(true);
  });

  it("is neither pending nor failed", () => {
    expect(details).toMatchObject({ isInterpreting: false, hasFailedRequest: false });
  });
});
