export function createFakeDocumentExchange() {
  return {};
}
