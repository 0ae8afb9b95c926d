// Crashlytics adds an Xcode build phase that requires GoogleService-Info.plist.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { "@react-native-firebase/crashlytics": { platforms: { ios: null } } },
};
