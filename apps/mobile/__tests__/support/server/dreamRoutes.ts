export function createDreamRoutes() {
  return { handlers: {} };
}
