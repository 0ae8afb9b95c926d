import type { AxiosRequestConfig, AxiosResponse } from "axios";
import * as z from "zod";
import { convertAxiosError, parseResponse } from "./apiResponse";

const REQUEST_TIMEOUT_MS = 15_000;

export const emptyBodySchema = z.literal(["", null]).transform(() => undefined);

export type ApiCall = (config: AxiosRequestConfig) => Promise<AxiosResponse>;

/** Makes a generated API call and validates its body. Every failure is a `RequestError`. */
export async function sendRequest<Body>(
  schema: z.ZodType<Body>,
  call: ApiCall,
  config: AxiosRequestConfig = {},
): Promise<Body> {
  try {
    const response = await call({ timeout: REQUEST_TIMEOUT_MS, ...config });
    return parseResponse(schema, response.data);
  } catch (error) {
    throw convertAxiosError(error);
  }
}
