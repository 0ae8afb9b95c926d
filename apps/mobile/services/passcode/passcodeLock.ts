import type { Account } from "../runtime";

export async function startPasscodeLock(_: Account): Promise<void> {}
