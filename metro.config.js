const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release bundle inlines these variables, and Metro's cache would otherwise keep their old values.
config.cacheVersion = [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
].join();

module.exports = config;
