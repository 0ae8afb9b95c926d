import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Text } from "react-native";
import { redactUncaughtErrors } from "../../adapters/uncaughtErrors";

function installRootWrapper() {
  const setProvider = jest.spyOn(AppRegistry, "setWrapperComponentProvider");
  redactUncaughtErrors();
  const [getWrapper] = setProvider.mock.lastCall;
  return getWrapper();
}

function FailingScreen() {
  throw new TypeError("PRIVATE_MARKER");
}

it("renders the app inside the root wrapper", async () => {
  const wrapper = installRootWrapper();

  await render(<Text>Home</Text>, { wrapper });

  expect(screen.getByText("Home")).toBeVisible();
});

it("removes the message of a render error that reaches the root", async () => {
  const wrapper = installRootWrapper();

  const rendering = render(<FailingScreen />, { wrapper });

  await expect(rendering).rejects.toMatchObject({
    message: "TypeError",
    stack: expect.not.stringContaining("PRIVATE_MARKER"),
  });
});
