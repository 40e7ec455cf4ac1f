module.exports = {
  // zustand's middleware reads `import.meta`, which a bundle that is no module does not have.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
