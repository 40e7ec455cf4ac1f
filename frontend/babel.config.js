// These index files would run every component of their package, and build its styles, when one is needed.
const INDEX_FILES = /(react-native-web.dist|@react-navigation.[a-z-]+.lib.module).index\.js$/;

module.exports = {
  // zustand's middleware reads `import.meta`, which a bundle that is no module does not have.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  overrides: [
    {
      test: (file) => INDEX_FILES.test(file ?? ''),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
