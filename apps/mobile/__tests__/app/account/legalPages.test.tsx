import { screen } from "@testing-library/react-native";
import { renderApp } from "../../support/renderApp";

describe("legal pages", () => {
  it.each([
    ["/legal/terms", "Terms of use"],
    ["/legal/privacy", "Privacy policy"],
    ["/legal/notice", "Not medical care"],
  ])("opens %s while signed out", async (route, heading) => {
    await renderApp({ route });

    expect(screen.getByRole("heading", { name: heading })).toBeVisible();
  });
});
