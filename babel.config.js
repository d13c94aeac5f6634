module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Bundles only the parts of Paper that are imported.
    production: {plugins: ['react-native-paper/babel']},
    // Metro handles `import()` itself, and Jest doesn't.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
