import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deviceDocumentExchange } from "../../adapters/documentExchange";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
}));

const IOS_ONLY_CALL_COUNT = Platform.OS === "ios" ? 1 : 0;

let directory;
let file;

beforeEach(() => {
  jest.useFakeTimers();
  directory = { exists: true, create: jest.fn(), delete: jest.fn() };
  file = {
    exists: true,
    uri: "file:///cache/export.json",
    write: jest.fn(),
    delete: jest.fn(),
  };
  Directory.mockImplementation(() => directory);
  File.mockImplementation(() => file);
});

describe("shareJsonFile", () => {
  it("shares the file that it wrote", async () => {
    await deviceDocumentExchange.shareJsonFile("export.json", "{}");

    expect(file.write).toHaveBeenCalledWith("{}");
    expect(shareAsync).toHaveBeenCalledWith(
      file.uri,
      expect.objectContaining({ mimeType: "application/json" }),
    );
  });

  it("deletes the file at once only on iOS", async () => {
    await deviceDocumentExchange.shareJsonFile("export.json", "{}");

    expect(directory.delete).toHaveBeenCalledTimes(IOS_ONLY_CALL_COUNT);
  });

  it("deletes the file within five minutes, also when sharing fails", async () => {
    shareAsync.mockRejectedValueOnce(new Error("Sharing failed"));

    await expect(
      deviceDocumentExchange.shareJsonFile("export.json", "{}"),
    ).rejects.toThrow();
    jest.advanceTimersByTime(5 * 60_000);

    expect(directory.delete).toHaveBeenCalledTimes(1);
  });
});

describe("pickFile", () => {
  it("deletes the copy that iOS makes, and never Android's original", async () => {
    File.pickFileAsync.mockResolvedValue({ result: file, canceled: false });
    const pickedFile = await deviceDocumentExchange.pickFile();

    pickedFile.release();

    expect(file.delete).toHaveBeenCalledTimes(IOS_ONLY_CALL_COUNT);
  });

  it("resolves to null when the user cancels", async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

    expect(await deviceDocumentExchange.pickFile()).toBeNull();
  });
});
