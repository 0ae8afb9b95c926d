import { listInterpretations } from "../../../db/interpretations";
import { loadDreamDetails } from "../../../services/dreams/dreams";
import { recoverInterruptedInterpretations } from "../../../services/dreams/recovery";
import { addDream, addInterpretation } from "../../support/dreamData";
import { phone } from "../../support/fixtures";
import { createTestAccount } from "../../support/testAccount";

let account;
let dream;

beforeEach(async () => {
  account = await createTestAccount();
  dream = addDream(account);
  addInterpretation(account, dream, { status: "pending" });
});

it("marks a pending interpretation as failed", () => {
  recoverInterruptedInterpretations(account);

  expect(listInterpretations(account.db, dream.id)).toMatchObject([{ status: "failed" }]);
});

it("still shows the request as failed when the disk is full", () => {
  phone.databaseStorage.setReadOnly(true);

  recoverInterruptedInterpretations(account);

  expect(loadDreamDetails(account, dream.id).hasFailedRequest).toBe(true);
});
