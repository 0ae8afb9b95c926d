import { ErrorResponse } from "@stillmere/shared/schemas";
import { AxiosError, isAxiosError } from "axios";
import type * as z from "zod";
import { RequestError } from "../domain/requestError";

/** Validates a response body. A captive portal's HTML page fails here. */
export function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new RequestError("response_invalid");
  return result.data;
}

export function parseErrorResponse(
  status: number,
  body: unknown,
  retryAfterHeader: unknown,
): RequestError {
  const result = ErrorResponse.safeParse(body);
  if (!result.success) {
    // The response came from a proxy or a captive portal, not from the API.
    const isServerFailure = status >= 500 && status !== 511;
    return new RequestError(isServerFailure ? "internal_error" : "response_invalid");
  }
  return new RequestError(result.data.error.code, Number(retryAfterHeader) || null);
}

export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.response) {
    const { status, headers } = error.response;
    return parseErrorResponse(status, error.response.data, headers["retry-after"]);
  }
  switch (error.code) {
    case AxiosError.ERR_CANCELED:
      return new RequestError("cancelled");
    case AxiosError.ECONNABORTED:
    case AxiosError.ETIMEDOUT:
      return new RequestError("timeout");
    default:
      return new RequestError("offline");
  }
}
