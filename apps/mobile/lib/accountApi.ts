import {
  type ChatRequest,
  getStillmereAPI,
  type InterpretDreamRequest,
  type ModerationRequest,
  type ReportRequest,
} from "@stillmere/shared/api";
import {
  AuthSession,
  Catalogue,
  InterpretDreamResponse,
  ModerationResult,
} from "@stillmere/shared/schemas";
import type * as z from "zod";
import type { HttpTransport } from "../adapters/httpTransport";
import { type ChatStreamResult, MODEL_TIMEOUT_MS, readChatStream } from "./chatStream";
import { type ApiCall, emptyBodySchema, sendRequest } from "./sendRequest";

/** Runs `request` with the account's current bearer token in `headers`. */
export type Authorizer = <Result>(
  request: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

/** The calls that need a bearer token. */
export interface AccountApi {
  refreshToken(): Promise<AuthSession>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  streamChat(
    body: ChatRequest,
    onDelta: (text: string) => void,
  ): Promise<ChatStreamResult>;
  moderateChat(body: ModerationRequest): Promise<ModerationResult>;
  reportReply(body: ReportRequest): Promise<void>;
  interpretDream(
    body: InterpretDreamRequest,
  ): Promise<z.infer<typeof InterpretDreamResponse>>;
  getCatalogue(): Promise<Catalogue>;
  getMediaFileUrl(path: string): string;
  /** For requests that a native module makes, such as file downloads. */
  authorize: Authorizer;
}

/** Aborting `signal` fails every call in flight with the code "cancelled", except `signOut`. */
export function createAccountApi(
  http: HttpTransport,
  authorize: Authorizer,
  signal: AbortSignal,
): AccountApi {
  const calls = getStillmereAPI(http.axios);
  const modelConfig = { timeout: MODEL_TIMEOUT_MS };

  function sendAuthorizedRequest<Body>(
    schema: z.ZodType<Body>,
    call: ApiCall,
  ): Promise<Body> {
    return authorize((headers) => sendRequest(schema, call, { headers, signal }));
  }

  return {
    refreshToken: () => sendAuthorizedRequest(AuthSession, calls.refreshToken),
    signOut: () =>
      authorize((headers) => sendRequest(emptyBodySchema, calls.signOut, { headers })),
    deleteAccount: () => sendAuthorizedRequest(emptyBodySchema, calls.deleteAccount),
    streamChat: (body, onDelta) => {
      const url = http.axios.getUri({ url: calls.getStreamChatUrl() });
      return authorize((headers) =>
        readChatStream(http, { url, headers, body, signal, onDelta }),
      );
    },
    moderateChat: (body) =>
      sendAuthorizedRequest(ModerationResult, (config) =>
        calls.moderateChat(body, { ...config, ...modelConfig }),
      ),
    reportReply: (body) =>
      sendAuthorizedRequest(emptyBodySchema, (config) => calls.reportReply(body, config)),
    interpretDream: (body) =>
      sendAuthorizedRequest(InterpretDreamResponse, (config) =>
        calls.interpretDream(body, { ...config, ...modelConfig }),
      ),
    getCatalogue: () => sendAuthorizedRequest(Catalogue, calls.getCatalogue),
    getMediaFileUrl: (path) =>
      http.axios.getUri({ url: calls.getGetMediaFileUrl({ path }) }),
    authorize,
  };
}
