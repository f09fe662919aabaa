const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug IDs that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

config.resolver.sourceExts.push('sql');

module.exports = config;
