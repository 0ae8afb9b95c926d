import { RequestError } from "../../../domain/requestError";

/** Text files in memory. As on Android, a failed download leaves a partial file. */
export function createFakeFileStorage({ http }) {
  const contentsByPath = new Map<string, string>();
  let freeBytes = Infinity;

  async function fetchText({ url, headers, signal }) {
    const response = await http.fetchStream(url, { headers, signal }).catch(() => {
      throw new RequestError(signal.aborted ? "cancelled" : "offline");
    });
    if (response.ok) return response.text();
    throw new RequestError(
      response.status === 401 ? "token_invalid" : "media_unavailable",
    );
  }

  const storage = {
    /** The request of the latest download, through which a test reports progress. */
    latestRequest: null,
    listPaths: () => [...contentsByPath.keys()].sort(),
    setFreeBytes: (byteCount) => void (freeBytes = byteCount),
    getFreeBytes: async () => freeBytes,
    getDirectory(directoryPath) {
      const getPath = (name) => `${directoryPath}/${name}`;
      const listNames = () =>
        storage
          .listPaths()
          .filter((path) => path.startsWith(getPath("")))
          .map((path) => path.slice(getPath("").length));
      const describeFile = (name) => ({
        name,
        uri: `file:///${getPath(name)}`,
        sizeBytes: contentsByPath.get(getPath(name)).length,
      });

      return {
        listFiles: async () => listNames().map(describeFile),
        readText: async (name) => contentsByPath.get(getPath(name)),
        async downloadFile(name, request) {
          storage.latestRequest = request;
          contentsByPath.set(getPath(name), "");
          const text = await fetchText(request);
          if (text.length > freeBytes) throw new RequestError("offline");
          contentsByPath.set(getPath(name), text);
          request.onProgress?.(text.length);
          return describeFile(name);
        },
        async renameFile(name, newName) {
          contentsByPath.set(getPath(newName), contentsByPath.get(getPath(name)));
          contentsByPath.delete(getPath(name));
          return describeFile(newName);
        },
        removeFile: async (name) => void contentsByPath.delete(getPath(name)),
        remove: async () =>
          listNames().forEach((name) => contentsByPath.delete(getPath(name))),
      };
    },
  };
  return storage;
}
