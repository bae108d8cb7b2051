const options = {
  // As Metro compiles for the phone. The preset would otherwise take Jest for an older engine.
  unstable_transformProfile: 'hermes-stable',
  // Reanimated is mocked, so nothing needs compiling for the UI thread.
  reanimated: false,
};

module.exports = {
  // Babel would search for both files from every module of every library.
  babelrc: false,
  browserslistConfigFile: false,
  presets: [['babel-preset-expo', options]],
  overrides: [
    {
      // Each test file loads the app anew. This way it loads only the parts of a library that it uses.
      test: /node_modules/,
      presets: [['babel-preset-expo', { ...options, lazyImports: () => true }]],
    },
  ],
};
