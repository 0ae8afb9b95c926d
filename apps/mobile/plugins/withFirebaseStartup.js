const { withAppDelegate } = require("expo/config-plugins");

const CONFIGURE_STATEMENT = "FirebaseApp.configure()";
const ANCHOR_STATEMENT = "let delegate = ReactNativeDelegate()";

/**
 * Starts Firebase on iOS. The plugin of @react-native-firebase/app 26.4.0 finds no insertion
 * point in Expo's scene-based AppDelegate, and only warns.
 */
module.exports = function withFirebaseStartup(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    if (appDelegate.contents.includes(CONFIGURE_STATEMENT)) return modConfig;
    if (!appDelegate.contents.includes(ANCHOR_STATEMENT)) {
      throw new Error(`${appDelegate.path} does not contain "${ANCHOR_STATEMENT}"`);
    }
    appDelegate.contents = appDelegate.contents.replace(
      ANCHOR_STATEMENT,
      `${CONFIGURE_STATEMENT}\n    ${ANCHOR_STATEMENT}`,
    );
    return modConfig;
  });
};
