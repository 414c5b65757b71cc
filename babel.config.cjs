// For Metro and Jest.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // React Native's preset knows neither; libraries such as htmlparser2 use them.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // This one must come last.
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
