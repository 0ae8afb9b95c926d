import { screen } from "@testing-library/react-native";
import { pressControl } from "./renderApp";

export const PASSCODE = "2580";
export const WRONG_PASSCODE = "1111";

export async function enterPasscode(digits = PASSCODE) {
  for (const digit of digits) await pressControl(digit);
}

export function queryHomeTab() {
  return screen.queryByRole("tab", { name: "Home" });
}
