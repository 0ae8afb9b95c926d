import type { Login } from "../../domain/auth/login";
import {
  type CodeDelivery,
  type CodePurpose,
  RESEND_INTERVAL_SEC,
} from "../../domain/auth/verificationCode";
import { RequestError } from "../../domain/requestError";
import type { AppRuntime } from "../runtime";
import { startSession } from "./session";

export interface CodeRequest extends Login {
  purpose: CodePurpose;
}

export interface CodeSubmission extends CodeRequest {
  code: string;
}

/** Starts a session and returns its user id. */
export async function signInWithPassword(
  runtime: AppRuntime,
  login: Login,
): Promise<string> {
  const session = await runtime.publicApi.signIn(login);
  await startSession(runtime, session);
  return session.userId;
}

/** A rate limit that ends within `RESEND_INTERVAL_SEC` defers the code; a longer one throws. */
export async function requestCode(
  { publicApi }: AppRuntime,
  { purpose, email, password }: CodeRequest,
): Promise<CodeDelivery> {
  try {
    if (purpose === "signUp") await publicApi.signUp({ email, password });
    else await publicApi.requestPasswordReset({ email });
    return { status: "sent", resendAtMs: Date.now() + RESEND_INTERVAL_SEC * 1000 };
  } catch (error) {
    const isRateLimited = error instanceof RequestError && error.code === "rate_limited";
    const retryAfterSec = isRateLimited ? error.retryAfterSec : null;
    if (retryAfterSec === null || retryAfterSec > RESEND_INTERVAL_SEC) throw error;
    return { status: "deferred", resendAtMs: Date.now() + retryAfterSec * 1000 };
  }
}

/** Creates the account or sets its password, starts a session and returns its user id. */
export async function submitCode(
  runtime: AppRuntime,
  { purpose, ...body }: CodeSubmission,
): Promise<string> {
  const session =
    purpose === "signUp"
      ? await runtime.publicApi.verifySignUp(body)
      : await runtime.publicApi.confirmPasswordReset(body);
  await startSession(runtime, session);
  return session.userId;
}
