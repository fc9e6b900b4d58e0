const { getDefaultConfig } = require('expo/metro-config')
const appConfig = require('./app.config')

module.exports = {
  ...getDefaultConfig(__dirname),
  // The web build inlines the app config, and the cache would otherwise keep an earlier API_URL.
  cacheVersion: JSON.stringify(appConfig()),
}
