import type { Account } from "../runtime";

export function recoverInterruptedMessages(_: Account): void {}
