// Sets up the view libraries that need native code, each with the mock that it ships.
import "expo-router/testing-library";
import "@shopify/flash-list/jestSetup";

// The router's setup replaces Reanimated with a mock that the bottom sheet cannot run on.
jest.dontMock("react-native-reanimated");
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
