import { configureGlobal } from "fast-check";
import failOnConsole from "jest-fail-on-console";

// @gorhom/bottom-sheet causes both: it passes dependency arrays that Reanimated ignores, and it
// looks for a native view handle that the test renderer does not have.
const LIBRARY_WARNINGS =
  /Dependencies should only be used on the web|Couldn't find the scrollable node handle/;

failOnConsole({ silenceMessage: (message) => LIBRARY_WARNINGS.test(message) });
configureGlobal({ seed: 20270108 });
