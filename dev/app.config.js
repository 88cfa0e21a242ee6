const cloneDeepWith = require('lodash/cloneDeepWith');

const appConfig = require('../app.json');

// Expo resolves asset paths against the project root, which here is dev/.
module.exports = cloneDeepWith(appConfig, (value) =>
  typeof value === 'string' ? value.replace('./assets/', '../assets/') : undefined,
);
