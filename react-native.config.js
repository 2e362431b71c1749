const { hasFirebase } = require('./plugins/firebaseFiles');

const unlinked = { platforms: { ios: null, android: null } };

// Crashlytics adds an iOS build phase that needs GoogleService-Info.plist.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
