import type { Account } from "../runtime";

export function recoverInterruptedInterpretations(_: Account): void {}
