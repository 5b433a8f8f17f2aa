const { expo } = require('../app.json');

// Expo Go and the browser ignore the native build settings, so only these are passed on.
module.exports = {
  name: expo.name,
  slug: `${expo.slug}-dev`,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
};
