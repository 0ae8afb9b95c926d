import type { Accessibility } from "./accessibility";
import type { AppLifecycle } from "./appLifecycle";
import type { AudioOutput } from "./audioOutput";
import type { BackButton } from "./backButton";
import type { Billing } from "./billing";
import type { Clipboard } from "./clipboard";
import type { CrashReporter } from "./crashReporter";
import type { Cryptography } from "./cryptography";
import type { DatabaseStorage } from "./databaseStorage";
import type { DatePicker } from "./datePicker";
import type { DocumentExchange } from "./documentExchange";
import type { FileStorage } from "./fileStorage";
import type { Haptics } from "./haptics";
import type { HttpTransport } from "./httpTransport";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LinkOpener } from "./linkOpener";
import type { Localization } from "./localization";
import type { NetworkMonitor } from "./networkMonitor";
import type { ScreenPrivacy } from "./screenPrivacy";
import type { SearchIndex } from "./searchIndex";

/** Everything outside JavaScript that the app uses. An entry point passes it to `registerApp`. */
export interface AppDependencies {
  accessibility: Accessibility;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  backButton: BackButton;
  billing: Billing;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  databaseStorage: DatabaseStorage;
  datePicker: DatePicker;
  documentExchange: DocumentExchange;
  fileStorage: FileStorage;
  haptics: Haptics;
  http: HttpTransport;
  linkOpener: LinkOpener;
  localization: Localization;
  networkMonitor: NetworkMonitor;
  screenPrivacy: ScreenPrivacy;
  searchIndex: SearchIndex;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
}
