const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

// Expo Go applies no native configuration, so the plugins and platform sections are left out.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  extra: { supportsRTL: false },
  platforms: ['ios', 'android', 'web'],
};
