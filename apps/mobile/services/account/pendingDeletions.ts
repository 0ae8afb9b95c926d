import * as z from "zod";
import { defineSetting } from "../../domain/setting";
import type { AppRuntime } from "../runtime";

/**
 * - "requested": the user confirmed, and the request has had no result.
 * - "failed": the request failed, and the server may or may not have acted on it.
 * - "confirmed": the server has deleted the account, and the local wipe is due.
 */
const deletionStageSchema = z.enum(["requested", "failed", "confirmed"]);

type DeletionStage = z.infer<typeof deletionStageSchema>;

const deletionStagesSetting = defineSetting({
  key: "pendingDeletions",
  schema: z.record(z.string(), deletionStageSchema),
  defaultValue: {},
});

function getTokenKey(userId: string): string {
  return `deletionToken.${userId}`;
}

/** The stage of each pending deletion, by user id. */
export function getDeletionStages(runtime: AppRuntime): Record<string, DeletionStage> {
  return runtime.deviceSettings.get(deletionStagesSetting);
}

export async function setDeletionStage(
  runtime: AppRuntime,
  userId: string,
  stage: DeletionStage,
): Promise<void> {
  const stages = { ...getDeletionStages(runtime), [userId]: stage };
  await runtime.deviceSettings.set(deletionStagesSetting, stages);
}

/** Keeps a copy of `accessToken`, so that the deletion can finish after a sign-out. */
export async function addPendingDeletion(
  runtime: AppRuntime,
  userId: string,
  accessToken: string,
): Promise<void> {
  await runtime.dependencies.secureStorage.setItem(getTokenKey(userId), accessToken);
  try {
    await setDeletionStage(runtime, userId, "requested");
  } catch (error) {
    // The stage is already in memory, where the next settings write would persist it.
    await removePendingDeletion(runtime, userId);
    throw error;
  }
}

export function loadDeletionToken(
  runtime: AppRuntime,
  userId: string,
): Promise<string | null> {
  return runtime.dependencies.secureStorage.getItem(getTokenKey(userId));
}

export async function removePendingDeletion(
  runtime: AppRuntime,
  userId: string,
): Promise<void> {
  await runtime.dependencies.secureStorage.removeItem(getTokenKey(userId));
  const stages = { ...getDeletionStages(runtime) };
  delete stages[userId];
  await runtime.deviceSettings.set(deletionStagesSetting, stages);
}
