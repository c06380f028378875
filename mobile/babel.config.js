module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Bundles only the parts of Paper that are used.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
})
