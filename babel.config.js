module.exports = {
  presets: ['babel-preset-expo'],
  // These shorten the code of every export. They require that no ES module is in an import cycle,
  // and that no re-exported variable is reassigned after its module has loaded.
  assumptions: {
    constantReexports: true,
    enumerableModuleMeta: true,
    noIncompleteNsImportDetection: true,
  },
};
