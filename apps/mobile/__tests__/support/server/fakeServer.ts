import { create } from "axios";
import { createAuthRoutes } from "./authRoutes";
import { createCompanionRoutes } from "./companionRoutes";
import { createDreamRoutes } from "./dreamRoutes";
import { createMediaRoutes } from "./mediaRoutes";

/** The API's HTTP contract behind a `fetch` function. A route is named like "POST /chat". */
export function createFakeServer() {
  const auth = createAuthRoutes();
  const chat = createCompanionRoutes();
  const dreams = createDreamRoutes();
  const media = createMediaRoutes();
  const handlers = {
    ...auth.handlers,
    ...chat.handlers,
    ...dreams.handlers,
    ...media.handlers,
  };
  const requests = [];
  const overrides = [];
  let connectionGeneration = 0;

  function handleByDefault(request) {
    const publicHandler = auth.publicHandlers[request.route];
    if (publicHandler) return publicHandler(request);
    return auth.findTokenError(request.token) ?? handlers[request.route](request);
  }

  async function handleRequest(request) {
    requests.push(request);
    const index = overrides.findIndex(({ route }) => route === request.route);
    if (index === -1) return handleByDefault(request);
    const [{ handler }] = overrides.splice(index, 1);
    return handler(request, () => handleByDefault(request));
  }

  function fetchResponse(url, { method = "GET", headers, body, signal }) {
    const { pathname, searchParams } = new URL(url);
    const generation = connectionGeneration;
    const response = handleRequest({
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
      token: new Headers(headers).get("Authorization")?.replace("Bearer ", ""),
      signal,
    });
    return new Promise((resolve, reject) => {
      signal?.addEventListener("abort", () => reject(signal.reason));
      response.then(
        (value) => generation === connectionGeneration && resolve(value),
        reject,
      );
    });
  }

  return {
    auth,
    chat,
    dreams,
    media,
    getRequests: (route) => requests.filter((request) => request.route === route),
    /** Answers the next request on `route` with `handler(request, handleByDefault)`. */
    respondOnce: (route, handler) => overrides.push({ route, handler }),
    dropConnections: () => connectionGeneration++,
    createTransport(networkMonitor) {
      async function fetch(url, init) {
        if (!networkMonitor.get()) throw new TypeError("Failed to fetch");
        return fetchResponse(url, init);
      }
      const env = { fetch, Request: null, Response: null };
      return {
        axios: create({ baseURL: "https://api.stillmere.test", adapter: "fetch", env }),
        fetchStream: fetch,
      };
    },
  };
}
