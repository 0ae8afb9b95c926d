export type FileStorage = object;

export const deviceFileStorage: FileStorage = {};
