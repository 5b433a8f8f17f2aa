const path = require('node:path');

const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A production import of these directories must fail to bundle.
const blockedDirectories = ['dev', 'server'].map(
  (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
);
config.resolver.blockList = [config.resolver.blockList, blockedDirectories].flat();

// A DOM component's cached output holds an absolute path, so checkouts must not share the cache.
config.cacheVersion = __dirname;

module.exports = config;
