import * as SecureStore from "expo-secure-store";
import { deviceSecureStorage } from "../../adapters/keyValueStorage";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "afterFirstUnlock",
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it("stores an item that stays readable while the phone is locked", async () => {
  await deviceSecureStorage.setItem("key", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "secret", {
    keychainAccessible: "afterFirstUnlock",
  });
});

it("rejects a read before the first unlock instead of returning null", async () => {
  const error = new Error("User interaction is not allowed.");
  SecureStore.getItemAsync.mockRejectedValueOnce(error);

  await expect(deviceSecureStorage.getItem("key")).rejects.toBe(error);
});

it("removes an item", async () => {
  await deviceSecureStorage.removeItem("key");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", expect.anything());
});
