export function createFakeDocumentExchange() {
  const sharedFiles = [];
  const pickFile = jest.fn().mockResolvedValue(null);
  return {
    sharedFiles,
    shareJsonFile: jest.fn(
      async (fileName, json) => void sharedFiles.push({ fileName, json }),
    ),
    pickFile,
    removeTemporaryFiles: jest.fn(),
    /** Makes the next `pickFile` return a file. By default the user cancels. */
    setNextFile(content, overrides = {}) {
      const bytes = Uint8Array.from(Buffer.from(content));
      const file = {
        sizeBytes: bytes.length,
        readBytes: jest.fn().mockResolvedValue(bytes),
        release: jest.fn(),
        ...overrides,
      };
      pickFile.mockResolvedValueOnce(file);
      return file;
    },
  };
}
