// Crashlytics adds an Xcode build phase that fails without GoogleService-Info.plist, so an iOS
// build without that file leaves the library out. The app then reports no crashes.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICE_INFO_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: null } } },
}
