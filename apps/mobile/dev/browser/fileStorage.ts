import type { FileStorage } from "../../adapters/fileStorage";

export const browserFileStorage: FileStorage = {};
