const path = require('node:path');

const { getConfig } = require('expo/config');

// The dev root only serves JavaScript. Native builds, development builds included, use the root's config.
const { name, slug, version, scheme, ios, android } = getConfig(path.join(__dirname, '..'), { skipPlugins: true }).exp;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
