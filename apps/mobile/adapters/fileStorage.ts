import { Directory, File, Paths } from "expo-file-system";
import { RequestError } from "../domain/requestError";

export interface StoredFile {
  name: string;
  uri: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** A directory of files that the system does not purge. It is created on first use. */
export interface FileDirectory {
  listFiles(): Promise<StoredFile[]>;
  readText(name: string): Promise<string>;
  /** A failed transfer rejects with a `RequestError` and may leave a partial file. */
  downloadFile(name: string, request: DownloadRequest): Promise<StoredFile>;
  /** Replaces any file that is already called `newName`. */
  renameFile(name: string, newName: string): Promise<StoredFile>;
  removeFile(name: string): Promise<void>;
  remove(): Promise<void>;
}

export interface FileStorage {
  getDirectory(path: string): FileDirectory;
  getFreeBytes(): Promise<number>;
}

// The native modules report an HTTP status only in the error's message.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

/** A download exposes no response body, so its status stands for the API's error code. */
export function convertDownloadStatus(status: number): RequestError {
  return new RequestError(status === 401 ? "token_invalid" : "media_unavailable");
}

function convertDownloadError(error: unknown, signal: AbortSignal): RequestError {
  if (signal.aborted) return new RequestError("cancelled");
  const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
  return status ? convertDownloadStatus(Number(status)) : new RequestError("offline");
}

function describeFile(file: File): StoredFile {
  return { name: file.name, uri: file.uri, sizeBytes: file.size };
}

function removeIfPresent(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
  return Promise.resolve();
}

function getDirectory(path: string): FileDirectory {
  const directory = new Directory(Paths.document, path);
  return {
    listFiles() {
      const entries = directory.exists ? directory.list() : [];
      const files = entries.filter((entry) => entry instanceof File);
      return Promise.resolve(files.map(describeFile));
    },
    readText: (name) => new File(directory, name).text(),
    async downloadFile(name, { url, headers, signal, onProgress }) {
      directory.create({ intermediates: true, idempotent: true });
      try {
        const file = await File.downloadFileAsync(url, new File(directory, name), {
          headers,
          signal,
          onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
        });
        return describeFile(file);
      } catch (error) {
        throw convertDownloadError(error, signal);
      }
    },
    async renameFile(name, newName) {
      const destination = new File(directory, newName);
      await new File(directory, name).move(destination, { overwrite: true });
      return describeFile(destination);
    },
    removeFile: (name) => removeIfPresent(new File(directory, name)),
    remove: () => removeIfPresent(directory),
  };
}

export const deviceFileStorage: FileStorage = {
  getDirectory,
  getFreeBytes: () => Promise.resolve(Paths.availableDiskSpace),
};
