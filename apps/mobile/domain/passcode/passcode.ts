import * as z from "zod";

export const PASSCODE_LENGTH = 4;

const UNDELAYED_FAILURE_COUNT = 4;
const RETRY_DELAYS_SEC = [30, 60, 300, 900];
const MAX_RETRY_DELAY_SEC = 3600;

export const passcodeRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  /** Wrong passcodes since the last correct one. */
  failureCount: z.int().nonnegative(),
});

export type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;

/** Returns how long entry is refused after `failureCount` consecutive wrong passcodes. */
export function getRetryDelayMs(failureCount: number): number {
  if (failureCount <= UNDELAYED_FAILURE_COUNT) return 0;
  const delayIndex = failureCount - UNDELAYED_FAILURE_COUNT - 1;
  return (RETRY_DELAYS_SEC[delayIndex] ?? MAX_RETRY_DELAY_SEC) * 1000;
}
