export type DocumentExchange = object;

export const deviceDocumentExchange: DocumentExchange = {};
