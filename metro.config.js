const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Gradle and Xcode both bundle through Metro, so both get EAVELIGHT_API_URL from here.
const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so a cached transform is valid for one address only.
  cacheVersion: `api-url:${process.env.EAVELIGHT_API_URL ?? ''}`,
  resolver: { blockList: [/\/server\/(\.venv|var)\//] },
});
