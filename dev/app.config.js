const omit = require('lodash/omit');

const appConfig = require('../app.json');

// The dev server serves icons only from inside its project root, which here is dev/.
module.exports = omit(appConfig, ['expo.icon', 'expo.android.adaptiveIcon']);
