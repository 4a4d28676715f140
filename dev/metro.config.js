const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, '..')];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/](\.venv|\.mypy_cache|node_modules[\\/]\.cache|test-results)[\\/]/,
].flat();

module.exports = config;
