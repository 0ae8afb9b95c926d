import type { AppDependencies } from "../../adapters/dependencies";
import { deviceSettingsStorage } from "../../adapters/keyValueStorage";
import { browserAccessibility } from "./accessibility";
import { browserBackButton } from "./backButton";
import { browserDatabaseStorage } from "./databaseStorage";
import { browserDatePicker } from "./datePicker";
import { browserDocumentExchange } from "./documentExchange";
import { browserFileStorage } from "./fileStorage";
import { browserScreenPrivacy } from "./screenPrivacy";
import { browserSearchIndex } from "./searchIndex";

/** Stand-ins for what a browser lacks. Nothing in the preview is encrypted. */
export const browserAdapters = {
  accessibility: browserAccessibility,
  backButton: browserBackButton,
  databaseStorage: browserDatabaseStorage,
  datePicker: browserDatePicker,
  documentExchange: browserDocumentExchange,
  fileStorage: browserFileStorage,
  screenPrivacy: browserScreenPrivacy,
  searchIndex: browserSearchIndex,
  secureStorage: deviceSettingsStorage,
} satisfies Partial<AppDependencies>;
