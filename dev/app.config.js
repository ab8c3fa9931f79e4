const { expo } = require('../app.json');

// The root project builds the native app, so its icons, plugins and other native settings are not needed here.
const { name, slug, version, scheme, experiments, ios, android } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { output: 'single' },
};
