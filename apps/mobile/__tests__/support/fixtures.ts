import { createFakeServer } from "./server/fakeServer";
import { createTestPhone } from "./testPhone";

/** Friday, 8 January 2027, 09:41 local time. */
export const START_TIME = new Date(2027, 0, 8, 9, 41);

/** A new server and a new phone for each test. Both outlive a relaunch of the app. */
export let server: ReturnType<typeof createFakeServer>;
export let phone: ReturnType<typeof createTestPhone>;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  server = createFakeServer();
  phone = createTestPhone(server);
});

afterEach(() => {
  phone.killApp();
  jest.restoreAllMocks();
});
