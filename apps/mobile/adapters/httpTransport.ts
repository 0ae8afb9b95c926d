import { type AxiosInstance, create } from "axios";
import { fetch } from "expo/fetch";

interface StreamRequest {
  method: "POST";
  headers: Record<string, string>;
  body: string;
  signal: AbortSignal;
}

type StreamResponse = Pick<Response, "ok" | "status" | "headers" | "body" | "json">;

export interface HttpTransport {
  /** Makes JSON calls. Its `baseURL` is the API's address. */
  axios: AxiosInstance;
  /** Makes calls whose response body is read while it arrives. */
  fetchStream(url: string, request: StreamRequest): Promise<StreamResponse>;
}

export function createHttpTransport(apiUrl: string): HttpTransport {
  return {
    axios: create({ baseURL: apiUrl }),
    fetchStream: (url, request) => fetch(url, request),
  };
}
