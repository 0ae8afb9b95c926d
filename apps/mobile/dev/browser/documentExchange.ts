import type { DocumentExchange } from "../../adapters/documentExchange";

function openFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** A download replaces the share sheet. */
export const browserDocumentExchange: DocumentExchange = {
  shareJsonFile(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },

  async pickFile() {
    const file = await openFileChooser();
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => undefined,
    };
  },

  removeTemporaryFiles: () => undefined,
};
