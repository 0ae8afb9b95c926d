import type { Account } from "../runtime";

export async function startMediaServices(_: Account): Promise<void> {}
