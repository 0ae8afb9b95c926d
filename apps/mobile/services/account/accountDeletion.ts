import type { AppRuntime } from "../runtime";

export async function finishPendingDeletion(_: AppRuntime): Promise<void> {}
