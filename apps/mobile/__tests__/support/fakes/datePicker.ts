import { Platform } from "react-native";

/** Has the same kind as the platform's picker. `selectDate` acts on the picker shown last. */
export function createFakeDatePicker() {
  const recordOptions = jest.fn((_options) => null);
  const getOptions = () => recordOptions.mock.lastCall[0];

  return {
    kind: Platform.OS === "android" ? "dialog" : "inline",
    openDialog: async (options) => void recordOptions(options),
    Calendar: (options) => recordOptions(options),
    getOptions,
    selectDate: (date) => getOptions().onChange(date),
  };
}
