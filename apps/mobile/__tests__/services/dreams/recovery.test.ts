import { listInterpretations } from "../../../db/interpretations";
import { reserveQuota } from "../../../services/billing/quota";
import { loadDreamDetails } from "../../../services/dreams/dreams";
import { startInterpretation } from "../../../services/dreams/interpretation";
import { addDream, addInterpretation } from "../../support/dreamData";
import { phone } from "../../support/fixtures";
import { collectStatesAfterKill } from "../../support/killPoints";
import { createTestAccount, relaunchAccount } from "../../support/testAccount";

it("uses quota only for a stored result when the app is killed at any step", async () => {
  const states = await collectStatesAfterKill({
    arrange: (account) => addDream(account).id,
    action: startInterpretation,
    readState: (account, dreamId) => ({
      statuses: listInterpretations(account.db, dreamId).map(({ status }) => status),
      hasQuota: reserveQuota(account, "interpretation") !== null,
    }),
  });

  expect(states).toEqual([
    { statuses: [], hasQuota: true },
    { statuses: ["failed"], hasQuota: true },
    { statuses: ["done"], hasQuota: false },
  ]);
});

it("shows an interrupted request as failed when the disk is full at launch", async () => {
  const account = await createTestAccount();
  const dream = addDream(account);
  addInterpretation(account, dream, { status: "pending" });
  phone.databaseStorage.setReadOnly(true);

  const relaunchedAccount = await relaunchAccount();

  expect(loadDreamDetails(relaunchedAccount, dream.id).hasFailedRequest).toBe(true);
});
