import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from "expo-crypto";

export interface Cryptography {
  createUuid(): string;
  createRandomHex(byteCount: number): string;
  computeSha256(text: string): Promise<string>;
}

export const deviceCryptography: Cryptography = {
  createUuid: randomUUID,
  createRandomHex(byteCount) {
    const bytes = getRandomValues(new Uint8Array(byteCount));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
