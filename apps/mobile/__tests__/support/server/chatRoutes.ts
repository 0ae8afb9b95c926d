export function createChatRoutes() {
  return { handlers: {} };
}
