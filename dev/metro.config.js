const path = require('node:path');

const { escapeRegExp } = require('es-toolkit');
const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = path.dirname(__dirname);
const serverDirectory = new RegExp(
  `^${escapeRegExp(path.join(rootDirectory, 'server', path.sep))}`,
);

const config = getDefaultConfig(__dirname);

// On two cores the default is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);

config.watchFolders = [rootDirectory];
config.resolver.blockList = [config.resolver.blockList, serverDirectory].flat();
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// A DOM component's cached output holds an absolute path, so checkouts must not share the cache.
config.cacheVersion = __dirname;

module.exports = config;
