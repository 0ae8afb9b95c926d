import { screen } from "@testing-library/react-native";
import { DESCRIPTION } from "./dreamData";
import { enterText, pressControl, renderApp } from "./renderApp";

export const getDescriptionField = () => screen.getByLabelText("What happened?");

export async function writeDream(description = DESCRIPTION) {
  await renderApp({ route: "/dreams" });
  await pressControl("Log a dream");
  await enterText("What happened?", description);
}
