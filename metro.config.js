const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release bundle inlines these variables, and Metro's cache would otherwise keep their old values.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
].join();

// Babel converts the ES modules, because Expo's own conversion adds a getter for every export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
