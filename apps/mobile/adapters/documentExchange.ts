import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const ANDROID_DELETE_DELAY_MS = 5 * 60_000;

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes any copy that picking made. The user's own file stays. */
  release(): void;
}

/** Moves files between the app and the rest of the phone. */
export interface DocumentExchange {
  /** Resolves when the share sheet closes. Neither platform reports a cancellation. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the shared files that an earlier process did not delete. */
  removeTemporaryFiles(): void;
}

function getExportDirectory(...pathSegments: string[]): Directory {
  return new Directory(Paths.cache, "exports", ...pathSegments);
}

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const deviceDocumentExchange: DocumentExchange = {
  async shareJsonFile(fileName, json) {
    const directory = getExportDirectory(String(Date.now()));
    try {
      directory.create({ intermediates: true });
      const file = new File(directory, fileName);
      await file.write(json);
      await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
    } finally {
      // On Android, `shareAsync` can resolve before the receiving app has read the file.
      if (Platform.OS === "android") {
        setTimeout(() => removeDirectory(directory), ANDROID_DELETE_DELAY_MS);
      } else {
        removeDirectory(directory);
      }
    }
  },

  async pickFile() {
    // No MIME filter: mail and cloud apps often give a JSON file another type.
    const { result: file } = await File.pickFileAsync({ mimeTypes: "*/*" });
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
      release() {
        // iOS returns a copy. Android returns the user's document, with write access.
        if (Platform.OS === "ios" && file.exists) file.delete();
      },
    };
  },

  removeTemporaryFiles: () => removeDirectory(getExportDirectory()),
};
