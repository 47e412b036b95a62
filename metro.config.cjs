const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'bench/node_modules'];

const WEB_MODULES = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    WEB_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    platforms: [...defaultConfig.resolver.platforms, 'web'],
    blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern),
    resolveRequest,
  },
});
