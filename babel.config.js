module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself, and Jest doesn't.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
