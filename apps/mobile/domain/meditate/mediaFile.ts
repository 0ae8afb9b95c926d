import type { Meditation } from "@stillmere/shared/schemas";

export type MediaRole = "audio" | "artwork" | "captions";

interface MediaFileKey {
  meditationId: string;
  version: number;
  role: MediaRole;
}

export interface MediaFile extends MediaFileKey {
  name: string;
  uri: string;
  sizeBytes: number;
}

const FILE_NAME_PATTERN = /^(.+)\.v(\d+)\.(audio|artwork|captions)\.\w+$/;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Keeps the extension of `remotePath`, from which iOS infers the format. */
export function formatMediaFileName(
  { meditationId, version, role }: MediaFileKey,
  remotePath: string,
): string {
  const extension = remotePath.slice(remotePath.lastIndexOf("."));
  return `${meditationId}.v${version}.${role}${extension}`;
}

/** Returns null for any other name, such as that of a partial download. */
export function parseMediaFileName(name: string): MediaFileKey | null {
  const [, meditationId, version, role] = FILE_NAME_PATTERN.exec(name) ?? [];
  if (meditationId === undefined) return null;
  return { meditationId, version: Number(version), role: role as MediaRole };
}

/** Returns the newest stored version, which may be older than the catalogue's. */
export function findMediaFile(
  files: MediaFile[],
  meditationId: string,
  role: MediaRole,
): MediaFile | undefined {
  return files
    .filter((file) => file.meditationId === meditationId && file.role === role)
    .sort((first, second) => second.version - first.version)[0];
}

/** Returns the captions whose timing belongs to the newest stored audio. */
export function findCaptionsFile(
  files: MediaFile[],
  meditationId: string,
): MediaFile | undefined {
  const audioVersion = findMediaFile(files, meditationId, "audio")?.version;
  const matchingFiles = files.filter((file) => file.version === audioVersion);
  return findMediaFile(matchingFiles, meditationId, "captions");
}

/** Lists superseded versions, captions without audio, and files of withdrawn meditations. */
export function listObsoleteFiles(
  files: MediaFile[],
  catalogue: Meditation[],
): MediaFile[] {
  const publishedIds = new Set(catalogue.map(({ id }) => id));
  return files.filter((file) => {
    const currentFile =
      file.role === "captions"
        ? findCaptionsFile(files, file.meditationId)
        : findMediaFile(files, file.meditationId, file.role);
    return file !== currentFile || !publishedIds.has(file.meditationId);
  });
}

export function formatFileSize(sizeBytes: number): string {
  return `${Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
