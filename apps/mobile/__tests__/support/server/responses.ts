export function createErrorResponse(status, code, headers = {}) {
  return Response.json({ error: { code, message: code } }, { status, headers });
}

export function createEmptyResponse(status) {
  return new Response(null, { status });
}

export function createCaptivePortalResponse() {
  return new Response("<html>Sign in to Wi-Fi</html>", {
    headers: { "Content-Type": "text/html" },
  });
}

export function createPendingResponse() {
  return new Promise(() => undefined);
}
