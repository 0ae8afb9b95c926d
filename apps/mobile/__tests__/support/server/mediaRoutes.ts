export function createMediaRoutes() {
  return { handlers: {} };
}
