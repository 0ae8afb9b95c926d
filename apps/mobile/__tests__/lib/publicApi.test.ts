import { createPublicApi } from "../../lib/publicApi";
import { phone, server } from "../support/fixtures";
import {
  createCaptivePortalResponse,
  createErrorResponse,
  createPendingResponse,
} from "../support/server/responses";
import { MEMBER } from "../support/testAccount";

function getSignUpError() {
  return createPublicApi(phone.http)
    .signUp(MEMBER)
    .catch((error) => error);
}

it.each([
  ["a captive portal's page", createCaptivePortalResponse, "response_invalid"],
  ["a proxy's 502", () => new Response("Bad Gateway", { status: 502 }), "internal_error"],
  [
    "the API's error",
    () => createErrorResponse(503, "mail_unavailable"),
    "mail_unavailable",
  ],
])("converts %s to a RequestError", async (_, createResponse, expectedCode) => {
  server.respondOnce("POST /auth/signup", createResponse);

  expect(await getSignUpError()).toMatchObject({
    name: "RequestError",
    code: expectedCode,
  });
});

it("reads Retry-After from a rate limit response", async () => {
  server.respondOnce("POST /auth/signup", () =>
    createErrorResponse(429, "rate_limited", { "Retry-After": "42" }),
  );

  expect(await getSignUpError()).toMatchObject({ retryAfterSec: 42 });
});

it("fails with the code offline when there is no connection", async () => {
  phone.networkMonitor.set(false);

  expect(await getSignUpError()).toMatchObject({ code: "offline" });
});

it("times out after 15 seconds", async () => {
  server.respondOnce("POST /auth/signup", createPendingResponse);

  const error = getSignUpError();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await error).toMatchObject({ code: "timeout" });
});
