import {
  type ConfirmPasswordResetRequest,
  getStillmereAPI,
  type PasswordResetRequest,
  type SignInRequest,
  type SignUpRequest,
  type VerifySignUpRequest,
} from "@stillmere/shared/api";
import { AuthSession } from "@stillmere/shared/schemas";
import type { HttpTransport } from "../adapters/httpTransport";
import { emptyBodySchema, sendRequest } from "./sendRequest";

/** The calls that need no bearer token. */
export interface PublicApi {
  signUp(body: SignUpRequest): Promise<void>;
  verifySignUp(body: VerifySignUpRequest): Promise<AuthSession>;
  signIn(body: SignInRequest): Promise<AuthSession>;
  requestPasswordReset(body: PasswordResetRequest): Promise<void>;
  confirmPasswordReset(body: ConfirmPasswordResetRequest): Promise<AuthSession>;
}

export function createPublicApi(http: HttpTransport): PublicApi {
  const calls = getStillmereAPI(http.axios);
  return {
    signUp: (body) =>
      sendRequest(emptyBodySchema, (config) => calls.signUp(body, config)),
    verifySignUp: (body) =>
      sendRequest(AuthSession, (config) => calls.verifySignUp(body, config)),
    signIn: (body) => sendRequest(AuthSession, (config) => calls.signIn(body, config)),
    requestPasswordReset: (body) =>
      sendRequest(emptyBodySchema, (config) => calls.requestPasswordReset(body, config)),
    confirmPasswordReset: (body) =>
      sendRequest(AuthSession, (config) => calls.confirmPasswordReset(body, config)),
  };
}
