module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Paper's plugin imports each component by its own path, so that unused ones stay out of the bundle.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
