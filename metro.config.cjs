// Metro's configuration for the production app. `expo export`, Gradle and Xcode all bundle through
// this file, so it is where a release without a usable server address is stopped.

const { getDefaultConfig } = require("expo/metro-config");

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const isHttpsUrl = /^https:\/\/\S+$/.test(apiUrl) && URL.canParse(apiUrl);

if (process.env.NODE_ENV === "production" && !isHttpsUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be the backend's HTTPS URL, such as https://traptally.example.org, " +
      `got ${JSON.stringify(apiUrl)}. Release builds refuse cleartext HTTP.`,
  );
}

const config = getDefaultConfig(__dirname);

// The address is inlined into index.js, and the transform cache would keep an earlier build's.
config.cacheVersion = `${config.cacheVersion}:${apiUrl}`;

module.exports = config;
