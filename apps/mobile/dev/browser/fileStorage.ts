import axios, { isAxiosError } from "axios";
import {
  convertDownloadStatus,
  type DownloadRequest,
  type FileDirectory,
  type FileStorage,
  type StoredFile,
} from "../../adapters/fileStorage";
import { convertAxiosError } from "../../lib/apiResponse";

function describeBlob(name: string, blob: Blob): StoredFile {
  return { name, uri: URL.createObjectURL(blob), sizeBytes: blob.size };
}

async function fetchBlob({ url, onProgress, ...config }: DownloadRequest): Promise<Blob> {
  try {
    const response = await axios.get<Blob>(url, {
      ...config,
      responseType: "blob",
      onDownloadProgress: ({ loaded }) => onProgress?.(loaded),
    });
    return response.data;
  } catch (error) {
    const status = isAxiosError(error) ? error.response?.status : undefined;
    throw status ? convertDownloadStatus(status) : convertAxiosError(error);
  }
}

function getDirectory(path: string): FileDirectory {
  async function readBlob(name: string): Promise<Blob> {
    const response = await caches.match(`/${name}`, { cacheName: path });
    if (!response) throw new Error(`File ${name} does not exist in ${path}`);
    return response.blob();
  }

  async function writeBlob(name: string, blob: Blob): Promise<StoredFile> {
    const cache = await caches.open(path);
    await cache.put(`/${name}`, new Response(blob));
    return describeBlob(name, blob);
  }

  async function removeFile(name: string): Promise<void> {
    const cache = await caches.open(path);
    await cache.delete(`/${name}`);
  }

  return {
    async listFiles() {
      const cache = await caches.open(path);
      const names = (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
      return Promise.all(
        names.map(async (name) => describeBlob(name, await readBlob(name))),
      );
    },
    readText: async (name) => (await readBlob(name)).text(),
    downloadFile: async (name, request) => writeBlob(name, await fetchBlob(request)),
    async renameFile(name, newName) {
      const file = await writeBlob(newName, await readBlob(name));
      await removeFile(name);
      return file;
    },
    removeFile,
    remove: async () => void (await caches.delete(path)),
  };
}

/** Keeps each directory in a Cache Storage cache, which survives a reload. */
export const browserFileStorage: FileStorage = {
  getDirectory,
  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
