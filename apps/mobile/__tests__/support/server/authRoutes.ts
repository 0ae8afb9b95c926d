import { randomUUID } from "node:crypto";
import { createEmptyResponse, createErrorResponse } from "./responses";

export const VERIFICATION_CODE = "482917";
const RESEND_INTERVAL_MS = 60_000;

export function createAuthRoutes() {
  const usersByEmail = new Map();
  const usersByToken = new Map();

  function addUser({ email, password }) {
    const userId = usersByEmail.get(email)?.userId ?? randomUUID();
    usersByEmail.set(email, { userId, email, password });
    return usersByEmail.get(email);
  }

  function createSession({ userId, email }) {
    const accessToken = randomUUID();
    usersByToken.set(accessToken, { userId, email });
    return { accessToken, userId, email };
  }

  /** Returns the handlers that request and confirm a code. A sign-up's code is bound to its password. */
  function createCodeHandlers({ requiresUser }) {
    const requestsByEmail = new Map();
    return {
      requestCode({ body: { email, password } }) {
        const delayMs = (requestsByEmail.get(email)?.resendAtMs ?? 0) - Date.now();
        if (delayMs > 0) {
          return createErrorResponse(429, "rate_limited", {
            "Retry-After": String(Math.ceil(delayMs / 1000)),
          });
        }
        requestsByEmail.set(email, {
          password,
          resendAtMs: Date.now() + RESEND_INTERVAL_MS,
        });
        return createEmptyResponse(202);
      },
      confirmCode({ body }) {
        const request = requestsByEmail.get(body.email);
        const isValid =
          request &&
          body.code === VERIFICATION_CODE &&
          usersByEmail.has(body.email) === requiresUser &&
          (requiresUser || request.password === body.password);
        if (!isValid) return createErrorResponse(400, "code_invalid");
        return Response.json(createSession(addUser(body)));
      },
    };
  }

  const signUp = createCodeHandlers({ requiresUser: false });
  const passwordReset = createCodeHandlers({ requiresUser: true });

  return {
    addUser,
    createSession,
    hasUser: (email) => usersByEmail.has(email),
    expireTokens: () => usersByToken.clear(),
    findTokenError(token) {
      const user = usersByToken.get(token);
      if (!user) return createErrorResponse(401, "token_expired");
      return usersByEmail.has(user.email)
        ? null
        : createErrorResponse(401, "account_deleted");
    },
    publicHandlers: {
      "POST /auth/signup": signUp.requestCode,
      "POST /auth/verify": signUp.confirmCode,
      "POST /auth/password-reset": passwordReset.requestCode,
      "POST /auth/password-reset/confirm": passwordReset.confirmCode,
      "POST /auth/signin": ({ body }) => {
        const user = usersByEmail.get(body.email);
        if (user?.password !== body.password)
          return createErrorResponse(401, "credentials_invalid");
        return Response.json(createSession(user));
      },
    },
    handlers: {
      "POST /auth/refresh": ({ token }) =>
        Response.json(createSession(usersByToken.get(token))),
      "POST /auth/signout": ({ token }) => {
        usersByToken.delete(token);
        return createEmptyResponse(204);
      },
      "DELETE /account": ({ token }) => {
        usersByEmail.delete(usersByToken.get(token).email);
        return createEmptyResponse(204);
      },
    },
  };
}
