module.exports = (api) => {
  // Rewrites Paper's imports to the components in use. Tests keep the one copy that they resolve.
  const plugins = api.env('production') ? ['react-native-paper/babel'] : [];
  return { presets: ['babel-preset-expo'], plugins };
};
