import "./nativeViews";
import { act, cleanup, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import { AppProviders } from "../../components/shell/AppProviders";
import { createRuntime } from "../../services/runtime";
import { startApp } from "../../services/startApp";
import { phone } from "./fixtures";

const ROUTES_DIRECTORY = path.join(__dirname, "../../app");
const RENDER_DELAY_MS = 50;

/** Launches the real routes on the test phone. A second call kills the app and relaunches it. */
export async function renderApp({ route = "/" } = {}) {
  await cleanup();
  phone.killApp();

  const runtime = createRuntime(phone);
  const { getPathname } = await renderRoutes(runtime, route);
  await simulateEvent(() => startApp(runtime));
  return {
    runtime,
    getPathname,
    getAccount: () => runtime.stores.session.getState().account,
  };
}

/** Mounts the screens again in the same process, as when Android recreates the activity. */
export async function remountApp(runtime) {
  await cleanup();
  await renderRoutes(runtime, "/");
  await flushUpdates();
}

function renderRoutes(runtime, initialUrl) {
  return renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders pending work, and then the results of the queries that the render started. */
async function flushUpdates() {
  await advanceTime(RENDER_DELAY_MS);
  await advanceTime(RENDER_DELAY_MS);
}

/** Runs something that happens outside the app, such as a device event, and renders its result. */
export async function simulateEvent(action) {
  await act(async () => void action());
  await flushUpdates();
}

export async function pressControl(name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setOnline(isOnline) {
  await simulateEvent(() => phone.networkMonitor.set(isOnline));
}

export async function setLifecycleState(state) {
  await simulateEvent(() => phone.appLifecycle.set(state));
}
