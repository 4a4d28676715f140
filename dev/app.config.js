const path = require('node:path');

const { getConfig } = require('expo/config');

// This project only serves JavaScript. The development build is compiled from the repository root.
const { name, slug, version, scheme, userInterfaceStyle } = getConfig(path.join(__dirname, '..'), {
  skipPlugins: true,
}).exp;

module.exports = { name, slug, version, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
