import { phone } from "./fixtures";
import {
  createTestAccount,
  flushBackgroundWork,
  MEMBER,
  relaunchAccount,
} from "./testAccount";

/**
 * Kills the app before each SQL statement of `action` in turn, and once after its last. Each run
 * has a new account, and passes `arrange`'s result on. Returns the distinct states after a relaunch.
 */
export async function collectStatesAfterKill({ arrange, action, readState }) {
  const states = [];
  for (let statementCount = 0, isInterrupted = true; isInterrupted; statementCount++) {
    const login = { ...MEMBER, email: `member${statementCount}@example.com` };
    const account = await createTestAccount({}, login);
    const input = arrange(account);

    phone.databaseStorage.setStatementLimit(statementCount);
    await Promise.allSettled([
      Promise.try(action, account, input),
      flushBackgroundWork(),
    ]);
    isInterrupted = phone.databaseStorage.isStatementLimitExceeded();

    states.push(readState(await relaunchAccount(), input));
  }
  return [...new Map(states.map((state) => [JSON.stringify(state), state])).values()];
}
