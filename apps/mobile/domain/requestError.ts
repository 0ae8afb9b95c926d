import type { ErrorCode } from "@stillmere/shared/api";
import { formatCount } from "./text";

/** The server's error codes, and the failures that only the client can observe. */
export type RequestErrorCode =
  | ErrorCode
  | "offline"
  | "timeout"
  | "cancelled"
  | "response_invalid"
  | "stream_interrupted";

/** A failed API call. It keeps no cause, because HTTP errors hold the request's text and token. */
export class RequestError extends Error {
  override readonly name = "RequestError";

  constructor(
    readonly code: RequestErrorCode,
    readonly retryAfterSec: number | null = null,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function isTokenRejection(error: unknown): boolean {
  return hasErrorCode(error, "token_invalid", "token_expired", "account_deleted");
}

const SIGN_IN_MESSAGE = "Sign in again to continue.";

const USER_MESSAGES: Partial<Record<RequestErrorCode, string>> = {
  offline: "Offline. Check your connection and try again.",
  timeout: "That took too long. Please try again.",
  response_invalid:
    "Couldn't reach Stillmere. This network may need you to sign in first.",
  request_invalid: "Something in that wasn't accepted. Check it and try again.",
  credentials_invalid: "That email and password don't match.",
  code_invalid: "That code doesn't match, or it has expired.",
  mail_unavailable: "We couldn't send the email. Please try again in a moment.",
  token_invalid: SIGN_IN_MESSAGE,
  token_expired: SIGN_IN_MESSAGE,
  account_deleted: "This account has been deleted.",
};

/** Returns the sentence that a screen shows for a failed action. */
export function describeError(error: unknown): string {
  if (!(error instanceof RequestError)) {
    return "That didn't work. Check that your phone has free space, then try again.";
  }
  if (error.code === "rate_limited") {
    return `Too many tries. Try again in ${formatDelay(error.retryAfterSec ?? 60)}.`;
  }
  return (
    USER_MESSAGES[error.code] ?? "Stillmere is having trouble. Please try again soon."
  );
}

function formatDelay(delaySec: number): string {
  const minutes = Math.ceil(delaySec / 60);
  return minutes < 60
    ? formatCount(minutes, "minute")
    : formatCount(Math.ceil(minutes / 60), "hour");
}
