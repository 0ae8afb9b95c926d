import { File, Paths } from "expo-file-system";
import { deviceFileStorage } from "../../adapters/fileStorage";

const directory = deviceFileStorage.getDirectory("media/user");

function createRequest(overrides = {}) {
  return {
    url: "https://api.stillmere.test/media/file",
    headers: { Authorization: "Bearer token" },
    signal: new AbortController().signal,
    ...overrides,
  };
}

let nativeDownload;

// The other calls run on the in-memory file system that expo-file-system ships for Jest.
beforeEach(() => {
  nativeDownload = jest
    .spyOn(File, "downloadFileAsync")
    .mockImplementation(async (_url, file, { onProgress }) => {
      await file.write("audio");
      onProgress({ bytesWritten: 5, totalBytes: -1 });
      return file;
    });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await directory.remove();
});

it("lists no files before the directory exists", async () => {
  expect(await directory.listFiles()).toEqual([]);
});

it("downloads into the document directory", async () => {
  const { uri } = new File(Paths.document, "media/user/a.part");

  await directory.downloadFile("a.part", createRequest());

  expect(await directory.listFiles()).toEqual([{ name: "a.part", uri, sizeBytes: 5 }]);
});

it("passes the bearer token and the abort signal to the native download", async () => {
  const { url, headers, signal } = createRequest();

  await directory.downloadFile("a.part", { url, headers, signal });

  expect(nativeDownload).toHaveBeenCalledWith(
    url,
    expect.any(File),
    expect.objectContaining({ headers, signal }),
  );
});

it("reports progress in bytes", async () => {
  const onProgress = jest.fn();

  await directory.downloadFile("a.part", createRequest({ onProgress }));

  expect(onProgress).toHaveBeenCalledWith(5);
});

it("renames a file over an existing one", async () => {
  await directory.downloadFile("a.part", createRequest());
  await new File(Paths.document, "media/user/a.m4a").write("old");

  await directory.renameFile("a.part", "a.m4a");

  expect(await directory.listFiles()).toMatchObject([{ name: "a.m4a" }]);
  expect(await directory.readText("a.m4a")).toBe("audio");
});

it("removes a file that may already be gone", async () => {
  await directory.downloadFile("a.part", createRequest());

  await directory.removeFile("a.part");
  await directory.removeFile("a.part");

  expect(await directory.listFiles()).toEqual([]);
});

it.each([
  ["response has status 401", "token_invalid"],
  ["response has status: 401", "token_invalid"],
  ["response has status: 404", "media_unavailable"],
  ["The network connection was lost.", "offline"],
])('converts the native error "%s" to %s', async (reason, code) => {
  nativeDownload.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

  const download = directory.downloadFile("a.part", createRequest());

  await expect(download).rejects.toMatchObject({ code });
});

it("converts an aborted download to cancelled", async () => {
  const controller = new AbortController();
  controller.abort();
  nativeDownload.mockRestore();

  const download = directory.downloadFile(
    "a.part",
    createRequest({ signal: controller.signal }),
  );

  await expect(download).rejects.toMatchObject({ code: "cancelled" });
});
