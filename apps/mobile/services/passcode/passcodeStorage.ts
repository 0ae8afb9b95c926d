import {
  type PasscodeRecord,
  passcodeRecordSchema,
} from "../../domain/passcode/passcode";
import type { AppRuntime } from "../runtime";

function getStorageKey(userId: string): string {
  return `passcode.${userId}`;
}

export async function loadPasscode(
  runtime: AppRuntime,
  userId: string,
): Promise<PasscodeRecord | null> {
  const json = await runtime.dependencies.secureStorage.getItem(getStorageKey(userId));
  return json === null ? null : passcodeRecordSchema.parse(JSON.parse(json));
}

export async function savePasscode(
  runtime: AppRuntime,
  userId: string,
  record: PasscodeRecord,
): Promise<void> {
  const { secureStorage } = runtime.dependencies;
  await secureStorage.setItem(getStorageKey(userId), JSON.stringify(record));
}

export async function removePasscode(runtime: AppRuntime, userId: string): Promise<void> {
  await runtime.dependencies.secureStorage.removeItem(getStorageKey(userId));
}
