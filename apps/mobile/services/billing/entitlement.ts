import type { Account } from "../runtime";

export function startEntitlementChecks(_: Account): void {}
