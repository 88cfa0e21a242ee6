const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo's server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are outside this project root.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
