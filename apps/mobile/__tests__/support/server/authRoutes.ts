import { randomUUID } from "node:crypto";
import { createEmptyResponse, createErrorResponse } from "./responses";

export const VERIFICATION_CODE = "482917";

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

  function confirmCode({ body }) {
    if (body.code !== VERIFICATION_CODE) return createErrorResponse(400, "code_invalid");
    return Response.json(createSession(addUser(body)));
  }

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
      "POST /auth/signup": () => createEmptyResponse(202),
      "POST /auth/verify": confirmCode,
      "POST /auth/password-reset": () => createEmptyResponse(202),
      "POST /auth/password-reset/confirm": confirmCode,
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
