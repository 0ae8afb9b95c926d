import type { DocumentExchange } from "../../adapters/documentExchange";

export const browserDocumentExchange: DocumentExchange = {};
