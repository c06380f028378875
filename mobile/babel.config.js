module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web')
  return {
    // A browser has no UI thread, so there the worklets plugin leaves out the copy of each function's source that it makes for one.
    presets: [['babel-preset-expo', web ? { worklets: false, reanimated: false } : {}]],
    plugins: [
      web && ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }],
      // Bundles only the parts of Paper that are used.
      api.env('production') && 'react-native-paper/babel',
    ].filter(Boolean),
  }
}
